import { useTranslation } from 'react-i18next'

import { Chip, ChipRow } from '../../components/Chip'
import { FilterChip } from '../../components/FilterChip'
import { useCampusOptions } from '../../hooks/campuses'
import { useMembership } from '../../hooks/useMembership'
import type { TaskFilter } from '../../services/tasks/columns'
import { useAssigneeOptions } from './useAssigneeOptions'

interface TaskFiltersProps {
  filter: TaskFilter
  onChange: (filter: TaskFilter) => void
}

export function TaskFilters({ filter, onChange }: TaskFiltersProps) {
  const { t } = useTranslation()
  const ownId = useMembership().id
  const campusOptions = useCampusOptions([filter.campusId])
  const assigneeOptions = useAssigneeOptions()
  const isMine = filter.assigneeId === ownId
  return (
    <ChipRow>
      <Chip
        label={t('tasks.mine')}
        isSelected={isMine}
        onPress={() => onChange({ ...filter, assigneeId: isMine ? undefined : ownId })}
      />
      <FilterChip
        title={t('common.campus')}
        allLabel={t('common.allCampuses')}
        options={campusOptions}
        value={filter.campusId ?? undefined}
        onChange={(campusId) => onChange({ ...filter, campusId })}
      />
      <FilterChip
        title={t('tasks.assignee')}
        allLabel={t('tasks.anyone')}
        options={assigneeOptions}
        value={filter.assigneeId ?? undefined}
        onChange={(assigneeId) => onChange({ ...filter, assigneeId })}
      />
    </ChipRow>
  )
}
