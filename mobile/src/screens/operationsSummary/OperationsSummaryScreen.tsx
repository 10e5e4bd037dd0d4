import { useTranslation } from 'react-i18next'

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
            {summary.totalCount > 0 ? (
              <ListRow
                leading={<IconTile icon="pulse" tone="warning" />}
                title={t('operationsSummary.total', { count: summary.totalCount })}
                subtitle={t('operationsSummary.totalHint')}
              />
            ) : (
              <ListRow
                leading={<IconTile icon="checkmark-circle" tone="success" />}
                title={t('operationsSummary.ready')}
                subtitle={t('operationsSummary.readyHint')}
              />
            )}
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
