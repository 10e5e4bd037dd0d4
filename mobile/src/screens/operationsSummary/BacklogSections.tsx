import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { OperationsSummaryRead } from '../../api/generated/types.gen'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { joinDetails } from '../../utils/text'
import { formatDateTime } from '../../utils/wallTime'
import { SummarySection } from './SummarySection'

export function BacklogSections({ summary }: { summary: OperationsSummaryRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  return (
    <>
      <SummarySection
        title={t('operationsSummary.sections.overdueTasks')}
        section={summary.overdueTasks}
        renderRow={({ taskId, title, dueAt, assignee }) => (
          <ListRow
            key={taskId}
            leading={<IconTile icon="time" tone="danger" />}
            title={title}
            subtitle={joinDetails(
              t('operationsSummary.due', { date: formatDateTime(dueAt) }),
              assignee?.name ?? t('operationsSummary.unassigned'),
            )}
            onPress={() => navigate('Task', { taskId })}
          />
        )}
      />
      <SummarySection
        title={t('operationsSummary.sections.unreviewedIncidents')}
        section={summary.unreviewedIncidents}
        renderRow={({ incidentId, title, number, occurredAt }) => (
          <ListRow
            key={incidentId}
            leading={<IconTile icon="document-text" />}
            title={title}
            subtitle={joinDetails(number, formatDateTime(occurredAt))}
            onPress={() => navigate('Incident', { incidentId })}
          />
        )}
      />
    </>
  )
}
