import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FilterChip } from '../../components/FilterChip'
import { IconButton } from '../../components/IconButton'
import { SearchField } from '../../components/SearchField'
import { useCampuses } from '../../hooks/campuses'
import type { IncidentFilters } from '../../services/incidents/draftFilters'
import { DateRangeChip } from './DateRangeChip'
import { getStateBadge, listCategoryOptions, listSeverityOptions } from './labels'

interface IncidentFilterBarProps {
  searchText: string
  onChangeSearchText: (text: string) => void
  filters: IncidentFilters
  onChangeFilters: (changes: IncidentFilters) => void
  hasStatusFilter: boolean
}

const REPORT_STATES = ['submitted', 'closed'] as const

/** The search box, and a button that shows the filters under it. */
export function IncidentFilterBar({ filters, onChangeFilters, ...props }: IncidentFilterBarProps) {
  const { t } = useTranslation()
  const { data: campuses = [] } = useCampuses()
  const [isExpanded, setIsExpanded] = useState(false)
  const { fromDate, toDate, ...otherFilters } = filters
  const count = [fromDate ?? toDate, ...Object.values(otherFilters)].filter(Boolean).length

  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            label={t('incidents.search')}
            value={props.searchText}
            onChangeText={props.onChangeSearchText}
          />
        </View>
        <IconButton
          icon="options"
          variant={isExpanded ? 'primary' : 'surface'}
          badgeCount={count}
          accessibilityLabel={
            count ? t('incidents.filters.showWithCount', { count }) : t('incidents.filters.show')
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          <FilterChip
            title={t('common.campus')}
            allLabel={t('common.allCampuses')}
            options={campuses.map(({ id, name }) => ({ value: id, label: name }))}
            value={filters.campusId ?? undefined}
            onChange={(campusId) => onChangeFilters({ campusId })}
          />
          <FilterChip
            title={t('incidents.fields.category')}
            allLabel={t('incidents.filters.allCategories')}
            options={listCategoryOptions()}
            value={filters.category ?? undefined}
            onChange={(category) => onChangeFilters({ category })}
          />
          <FilterChip
            title={t('incidents.fields.severity')}
            allLabel={t('incidents.filters.anySeverity')}
            options={listSeverityOptions()}
            value={filters.severity ?? undefined}
            onChange={(severity) => onChangeFilters({ severity })}
          />
          {props.hasStatusFilter && (
            <FilterChip
              title={t('incidents.filters.status')}
              allLabel={t('incidents.filters.anyStatus')}
              options={REPORT_STATES.map((value) => ({ value, label: getStateBadge(value).label }))}
              value={filters.state ?? undefined}
              onChange={(state) => onChangeFilters({ state })}
            />
          )}
          <DateRangeChip value={filters} onChange={onChangeFilters} />
        </View>
      )}
    </>
  )
}
