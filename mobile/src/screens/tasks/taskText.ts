import { t } from 'i18next'

import type { TaskRead } from '../../api/generated/types.gen'
import type { BadgeProps } from '../../components/Badge'
import { countDaysFromToday, formatDate } from '../../utils/wallTime'

/** Derived from `dueAt`, because the `dueState` of a cached task can be days old. */
export function buildDueBadge(task: TaskRead): BadgeProps | null {
  if (task.status === 'done') {
    const label = task.completedAt
      ? t('tasks.doneOn', { date: formatDate(task.completedAt) })
      : t('tasks.statuses.done')
    return { label, tone: 'success', icon: 'checkmark' }
  }
  if (!task.dueAt) {
    return null
  }
  const date = formatDate(task.dueAt)
  if (new Date(task.dueAt).getTime() < Date.now()) {
    return { label: t('tasks.overdue', { date }), tone: 'danger', icon: 'alert-circle' }
  }
  if (countDaysFromToday(task.dueAt) === 0) {
    return { label: t('tasks.dueToday'), tone: 'danger', icon: 'time' }
  }
  return { label: date, tone: 'neutral', icon: task.repeatRule === 'none' ? 'calendar' : 'repeat' }
}

export function countChecklistItems({ checklist }: TaskRead) {
  return {
    doneCount: checklist.filter(({ isDone }) => isDone).length,
    totalCount: checklist.length,
  }
}
