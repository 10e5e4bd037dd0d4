import type { InfiniteData, QueryClient } from '@tanstack/react-query'

import {
  listTasksInfiniteQueryKey,
  readHomeQueryKey,
  readTaskBoardQueryKey,
} from '../../api/generated/@tanstack/react-query.gen'
import type {
  HomeRead,
  ListTasksResponse,
  TaskBoardRead,
  TaskRead,
} from '../../api/generated/types.gen'

/** The newest copy of a task in any cached board, column or Home, so that it opens offline. */
export function findCachedTask(queryClient: QueryClient, taskId: string): TaskRead | undefined {
  function findCopies<Data>([{ _id }]: [{ _id: string }], listTasks: (data: Data) => TaskRead[]) {
    return queryClient.getQueriesData<Data>({ queryKey: [{ _id }] }).flatMap(([queryKey, data]) => {
      const task = data && listTasks(data).find(({ id }) => id === taskId)
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0
      return task ? [{ task, updatedAt }] : []
    })
  }

  const copies = [
    ...findCopies<TaskBoardRead>(readTaskBoardQueryKey(), ({ columns }) =>
      columns.flatMap(({ items }) => items),
    ),
    ...findCopies<InfiniteData<ListTasksResponse>>(
      listTasksInfiniteQueryKey({ query: { status: 'done' } }),
      ({ pages }) => pages.flatMap(({ items }) => items),
    ),
    ...findCopies<HomeRead>(readHomeQueryKey(), ({ openTasks }) => openTasks),
  ]
  return copies.sort((a, b) => b.updatedAt - a.updatedAt).at(0)?.task
}
