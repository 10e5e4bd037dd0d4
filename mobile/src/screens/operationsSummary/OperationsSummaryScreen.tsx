import { useTranslation } from 'react-i18next'

import type { OperationsSummaryRead } from '../../api/generated/types.gen'
import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { ListRow } from '../../components/ListRow'
import { useOperationsSummary } from '../../hooks/operationsSummary'
import { BacklogSections } from './BacklogSections'
import { IncidentTrendSection } from './IncidentTrendSection'
import { SlotFillSection } from './SlotFillSection'
import { StaffingSections } from './StaffingSections'

export function OperationsSummaryScreen() {
  const { t } = useTranslation()
  return (
    <DetailScaffold title={t('operationsSummary.title')} query={useOperationsSummary()}>
      {(summary) => (
        <>
          <RowGroup>
            <StatusRow summary={summary} />
          </RowGroup>
          <StaffingSections summary={summary} />
          <BacklogSections summary={summary} />
          <IncidentTrendSection months={summary.incidentMonths} />
          <SlotFillSection upcoming={summary.upcomingSlots} past={summary.pastSlots} />
        </>
      )}
    </DetailScaffold>
  )
}

function StatusRow({ summary }: { summary: OperationsSummaryRead }) {
  const { t } = useTranslation()
  if (summary.totalCount > 0) {
    return (
      <ListRow
        leading={<IconTile icon="pulse" tone="warning" />}
        title={t('operationsSummary.total', { count: summary.totalCount })}
        subtitle={t('operationsSummary.totalHint')}
      />
    )
  }
  return summary.upcomingSlots.slotCount === 0 ? (
    <ListRow
      leading={<IconTile icon="calendar" tone="neutral" />}
      title={t('operationsSummary.unscheduled')}
      subtitle={t('operationsSummary.unscheduledHint')}
    />
  ) : (
    <ListRow
      leading={<IconTile icon="checkmark-circle" tone="success" />}
      title={t('operationsSummary.ready')}
      subtitle={t('operationsSummary.readyHint')}
    />
  )
}
