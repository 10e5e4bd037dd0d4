import { useQuery, useQueryClient } from '@tanstack/react-query'
import { t } from 'i18next'

import {
  createTaskMutation,
  deleteTaskMutation,
  moveTaskMutation,
  readTaskOptions,
  updateChecklistItemMutation,
  updateTaskMutation,
} from '../../api/generated/@tanstack/react-query.gen'
import type { TaskMoveRead } from '../../api/generated/types.gen'
import { findCachedTask } from '../../services/tasks/cachedTasks'
import { showSuccessToast } from '../../utils/toasts'
import { formatDay } from '../../utils/wallTime'
import { useApiMutation } from '../useApiMutation'

export function useTask(taskId: string) {
  const queryClient = useQueryClient()
  return useQuery({
    ...readTaskOptions({ path: { task_id: taskId } }),
    initialData: () => findCachedTask(queryClient, taskId),
    initialDataUpdatedAt: 0,
    // The board stays current while this query is closed, so each opening starts from it.
    gcTime: 0,
  })
}

export function useCreateTask() {
  return useApiMutation(createTaskMutation(), ['tasks'])
}

export function useUpdateTask() {
  return useApiMutation(updateTaskMutation(), ['tasks'])
}

export function useDeleteTask(onDeleted: () => void) {
  // Called before the refetch, which would show the open task as missing.
  return useApiMutation({ ...deleteTaskMutation(), onSuccess: onDeleted }, ['tasks'])
}

export function useUpdateChecklistItem(itemId: string) {
  return useApiMutation({ ...updateChecklistItemMutation(), scope: { id: itemId } }, ['tasks'])
}

function announceSuccessor({ successor }: TaskMoveRead): void {
  if (successor?.dueAt) {
    showSuccessToast(t('tasks.successorAdded', { date: formatDay(successor.dueAt) }))
  }
}

export function useMoveTask() {
  return useApiMutation(
    // The scope sends moves one at a time, because a move can name the card of the one before it.
    { ...moveTaskMutation(), scope: { id: 'moveTask' }, onSuccess: announceSuccessor },
    ['tasks'],
  )
}
