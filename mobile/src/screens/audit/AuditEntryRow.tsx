import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { AuditEntryRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { joinDetails } from '../../utils/text'
import { formatTime } from '../../utils/wallTime'
import { getActionGroup } from './actionGroups'

/** Opens the report or, behind its unlock, the watchlist entry that the row is about. */
export function AuditEntryRow({ entry }: { entry: AuditEntryRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { action, targetId } = entry
  const { icon, tone } = getActionGroup(action)

  function getOpenHandler(): (() => void) | undefined {
    if (targetId && action.startsWith('incident_')) {
      return () => navigate('Incident', { incidentId: targetId })
    }
    if (targetId && action.startsWith('subject_')) {
      return () => navigate('Watchlist', { subjectId: targetId })
    }
  }

  return (
    <Card isFlush>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={t(`audit.actions.${action}`)}
        subtitle={joinDetails(entry.actorName, formatTime(entry.createdAt))}
        onPress={getOpenHandler()}
      >
        {entry.targetLabel && entry.targetLabel !== entry.actorName ? (
          <AppText variant="secondary" color="default">
            {entry.targetLabel}
          </AppText>
        ) : null}
      </ListRow>
    </Card>
  )
}
