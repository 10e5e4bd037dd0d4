import { isSameMonth } from 'date-fns/isSameMonth'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { IncidentSummaryRead, IncidentTab } from '../../api/generated/types.gen'
import { zIncidentTab } from '../../api/generated/zod.gen'
import { AppText } from '../../components/AppText'
import { IconButton } from '../../components/IconButton'
import { ListScaffold, type ListQueryState } from '../../components/layouts/ListScaffold'
import { SegmentedControl } from '../../components/SegmentedControl'
import { EmptyView, NoResultsView } from '../../components/states/EmptyView'
import { useDrafts, useFilteredDrafts } from '../../hooks/incidents/drafts'
import { useReports } from '../../hooks/incidents/reports'
import { useSearchText } from '../../hooks/paging'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import type { Draft } from '../../services/incidents/draft'
import type { IncidentFilters } from '../../services/incidents/draftFilters'
import { formatWallTime, getChurchNow, toWallTime } from '../../utils/wallTime'
import { DraftRow } from './DraftRow'
import { IncidentFilterBar } from './IncidentFilterBar'
import { ReportRow } from './ReportRow'
import { UnsentReportsSection } from './UnsentReportsSection'

type Item = Draft | IncidentSummaryRead

export function IncidentsScreen({ navigation }: ScreenProps<'Incidents'>) {
  const { t } = useTranslation()
  const { isLeader, church } = useMembership()
  const [tab, setTab] = useState<IncidentTab>('all')
  const [chosenFilters, setChosenFilters] = useState<IncidentFilters>({})
  const { text, setText, search } = useSearchText()
  const isDraftsTab = tab === 'drafts'
  const filters = isDraftsTab ? { ...chosenFilters, state: undefined } : chosenFilters
  const query = { ...filters, search }
  const reportsQuery = useReports(tab, query)
  const draftsQuery = useFilteredDrafts(query)
  const draftCount = useDrafts('save').data?.length
  const listQuery: ListQueryState<Item> = isDraftsTab ? draftsQuery : reportsQuery

  const startReport = () => navigation.navigate('IncidentForm')

  function clearFilters(): void {
    setText('')
    setChosenFilters({})
  }

  function getMonthTitle(item: Item): string {
    if ('fields' in item || !item.occurredAt) {
      return ''
    }
    return isSameMonth(toWallTime(item.occurredAt), getChurchNow())
      ? t('incidents.thisMonth')
      : formatWallTime(item.occurredAt, 'MMMM yyyy')
  }

  return (
    <ListScaffold
      title={t('incidents.title')}
      actions={
        <IconButton
          icon="add"
          variant="primary"
          accessibilityLabel={t('incidents.newReport')}
          onPress={startReport}
        />
      }
      query={listQuery}
      getSectionTitle={getMonthTitle}
      renderItem={(item) =>
        'fields' in item ? <DraftRow draft={item} /> : <ReportRow report={item} />
      }
      header={
        <>
          <SegmentedControl
            segments={zIncidentTab.options.map((value) => ({
              value,
              label: t(`incidents.tabs.${value}`),
              count: value === 'drafts' ? draftCount : undefined,
            }))}
            value={tab}
            onChange={setTab}
          />
          <IncidentFilterBar
            searchText={text}
            onChangeSearchText={setText}
            filters={filters}
            onChangeFilters={(changes) => setChosenFilters({ ...chosenFilters, ...changes })}
            hasStatusFilter={!isDraftsTab}
          />
          {tab === 'all' && !isLeader && !church.shareReportsTeamWide && (
            <AppText variant="secondary" className="px-1">
              {t('incidents.ownReportsOnly')}
            </AppText>
          )}
          <UnsentReportsSection />
        </>
      }
      empty={
        Object.values(query).some(Boolean) ? (
          <NoResultsView onClear={clearFilters} />
        ) : (
          <EmptyView
            icon="document-text-outline"
            title={t(`incidents.empty.${tab}.title`)}
            message={t(`incidents.empty.${tab}.message`)}
            action={{ label: t('incidents.newReport'), icon: 'add', onPress: startReport }}
          />
        )
      }
    />
  )
}
