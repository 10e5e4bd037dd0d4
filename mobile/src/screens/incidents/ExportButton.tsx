import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { IncidentRead } from '../../api/generated/types.gen'
import { IconButton } from '../../components/IconButton'
import { ActionSheet } from '../../components/overlays/ActionSheet'
import { useExportReport } from '../../hooks/incidents/reports'

export function ExportButton({ report }: { report: IncidentRead }) {
  const { t } = useTranslation()
  const exportReport = useExportReport()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <IconButton
        icon="share-outline"
        accessibilityLabel={t('incidents.export')}
        isBusy={exportReport.isPending}
        requiresConnection
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isVisible={isSheetOpen}
        title={t('incidents.export')}
        subtitle={t('incidents.exportMessage')}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {
            label: t('incidents.exportPdf'),
            description: t('incidents.exportPdfHint'),
            icon: 'document-text',
            onPress: () => exportReport.perform(report),
          },
        ]}
      />
    </>
  )
}
