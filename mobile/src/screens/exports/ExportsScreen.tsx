import { useTranslation } from 'react-i18next'

import type { ExportKind } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { RowGroup } from '../../components/Card'
import type { IconName } from '../../components/Icon'
import { IconButton } from '../../components/IconButton'
import { IconTile } from '../../components/IconTile'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { useShareExport } from '../../hooks/exports'
import type { Tone } from '../../theme/tokens'

const EXPORT_ROWS: { kind: ExportKind; icon: IconName; tone: Tone }[] = [
  { kind: 'members', icon: 'people', tone: 'info' },
  { kind: 'schedule', icon: 'calendar', tone: 'warning' },
  { kind: 'tasks', icon: 'checkbox', tone: 'success' },
  { kind: 'reports', icon: 'document-text', tone: 'danger' },
]

export function ExportsScreen() {
  const { t } = useTranslation()
  const shareExport = useShareExport()
  return (
    <ScrollScaffold title={t('exports.title')}>
      <AppText color="secondary" className="px-1">
        {t('exports.intro')}
      </AppText>
      <RowGroup>
        {EXPORT_ROWS.map(({ kind, icon, tone }) => (
          <ListRow
            key={kind}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`exports.kinds.${kind}.title`)}
            subtitle={t(`exports.kinds.${kind}.detail`)}
            action={
              <IconButton
                icon="download-outline"
                variant="primary"
                accessibilityLabel={t('exports.exportKind', {
                  kind: t(`exports.kinds.${kind}.title`),
                })}
                isBusy={shareExport.pendingVariables === kind}
                isDisabled={shareExport.isPending && shareExport.pendingVariables !== kind}
                requiresConnection
                onPress={() => shareExport.perform(kind)}
              />
            }
          />
        ))}
      </RowGroup>
      <Notice icon="lock-closed" message={t('exports.privacy')} />
    </ScrollScaffold>
  )
}
