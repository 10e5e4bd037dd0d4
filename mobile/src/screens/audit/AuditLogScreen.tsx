import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ChipRow } from '../../components/Chip'
import { FilterChip } from '../../components/FilterChip'
import { ListScaffold } from '../../components/layouts/ListScaffold'
import { EmptyView, NoResultsView } from '../../components/states/EmptyView'
import { useAuditActors, useAuditEntries } from '../../hooks/audit'
import type { ScreenProps } from '../../navigation/types'
import { formatRelativeDate } from '../../utils/wallTime'
import { type DateRange, DateRangeChip } from '../incidents/DateRangeChip'
import { type ActionFilter, listActionOptions, listFilteredActions } from './actionGroups'
import { AuditEntryRow } from './AuditEntryRow'

interface AuditFilters extends DateRange {
  actorId?: string
  action?: ActionFilter
}

export function AuditLogScreen({ route }: ScreenProps<'AuditLog'>) {
  const { t } = useTranslation()
  const [filters, setFilters] = useState<AuditFilters>({ actorId: route.params?.actorId })
  const { data: actors = [] } = useAuditActors()
  const query = useAuditEntries({
    ...filters,
    action: filters.action && listFilteredActions(filters.action),
  })

  return (
    <ListScaffold
      title={t('audit.title')}
      query={query}
      getSectionTitle={(entry) => formatRelativeDate(entry.createdAt)}
      renderItem={(entry) => <AuditEntryRow entry={entry} />}
      header={
        <ChipRow>
          <FilterChip
            title={t('audit.person')}
            allLabel={t('audit.anyone')}
            options={actors.map(({ id, name }) => ({ value: id, label: name }))}
            value={filters.actorId}
            onChange={(actorId) => setFilters({ ...filters, actorId })}
          />
          <FilterChip
            title={t('audit.action')}
            allLabel={t('audit.anyAction')}
            options={listActionOptions()}
            value={filters.action}
            onChange={(action) => setFilters({ ...filters, action })}
          />
          <DateRangeChip
            value={filters}
            onChange={(range) => setFilters({ ...filters, ...range })}
          />
        </ChipRow>
      }
      empty={
        Object.values(filters).some(Boolean) ? (
          <NoResultsView onClear={() => setFilters({})} />
        ) : (
          <EmptyView
            icon="receipt-outline"
            title={t('audit.emptyTitle')}
            message={t('audit.emptyMessage')}
          />
        )
      }
    />
  )
}
