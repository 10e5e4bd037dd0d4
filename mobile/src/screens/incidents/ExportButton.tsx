import { useTranslation } from 'react-i18next'

import type { IncidentRead } from '../../api/generated/types.gen'
import { IconButton } from '../../components/IconButton'
import { useExportReport } from '../../hooks/incidents/reports'
import { requestConfirmation } from '../../stores/confirmationStore'

export function ExportButton({ report }: { report: IncidentRead }) {
  const { t } = useTranslation()
  const exportReport = useExportReport()

  async function confirmExport(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('incidents.exportTitle'),
      message: t('incidents.exportMessage'),
      confirmLabel: t('incidents.export'),
    })
    if (isConfirmed) {
      await exportReport.perform(report)
    }
  }

  return (
    <IconButton
      icon="share-outline"
      accessibilityLabel={t('incidents.exportPdf')}
      isBusy={exportReport.isPending}
      requiresConnection
      onPress={confirmExport}
    />
  )
}
