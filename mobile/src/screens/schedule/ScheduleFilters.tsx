import { useTranslation } from 'react-i18next'

import { Chip, ChipRow } from '../../components/Chip'
import { FilterChip } from '../../components/FilterChip'
import { useCampusOptions } from '../../hooks/campuses'
import type { EventFilter } from '../../hooks/schedule/calendar'
import { listEventTypeOptions } from './eventTypes'

interface ScheduleFiltersProps {
  filter: EventFilter
  onChange: (filter: EventFilter) => void
}

export function ScheduleFilters({ filter, onChange }: ScheduleFiltersProps) {
  const { t } = useTranslation()
  const campusOptions = useCampusOptions([filter.campusId])
  return (
    <ChipRow>
      <Chip
        label={t('schedule.filters.mine')}
        isSelected={Boolean(filter.mine)}
        onPress={() => onChange({ ...filter, mine: filter.mine ? undefined : true })}
      />
      {campusOptions.length > 1 && (
        <FilterChip
          title={t('common.campus')}
          allLabel={t('common.allCampuses')}
          options={campusOptions}
          value={filter.campusId}
          onChange={(campusId) => onChange({ ...filter, campusId })}
        />
      )}
      <FilterChip
        title={t('schedule.filters.type')}
        allLabel={t('schedule.filters.allTypes')}
        options={listEventTypeOptions()}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
    </ChipRow>
  )
}
