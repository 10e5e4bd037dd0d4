import { useInfiniteQuery, usePrefetchQuery, useQuery, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'

import {
  listTasksInfiniteOptions,
  readTaskBoardOptions,
} from '../../api/generated/@tanstack/react-query.gen'
import type { TaskColumnRead, TaskRead, TaskStatus } from '../../api/generated/types.gen'
import { invalidateTopics } from '../../services/queryClient'
import { PERSISTED } from '../../services/queryPersistence'
import {
  applyMove,
  filterBoard,
  type PendingMove,
  type TaskFilter,
} from '../../services/tasks/columns'
import { buildPagingOptions } from '../paging'
import { useMoveTask } from './tasks'

// Larger than any column of the board's response, so that the first page adds cards.
const PAGE_SIZE = 100

function buildBoardOptions(filter: TaskFilter) {
  return { ...readTaskBoardOptions({ query: filter }), ...PERSISTED }
}

export function useTaskBoard(filter: TaskFilter) {
  const queryClient = useQueryClient()
  return useQuery({
    ...buildBoardOptions(filter),
    initialData() {
      const wholeBoard = queryClient.getQueryData(buildBoardOptions({}).queryKey)
      return wholeBoard && filterBoard(wholeBoard, filter)
    },
    initialDataUpdatedAt: 0,
  })
}

/** Caches the board, so that it reads offline even if its tab was never opened. */
export function usePrefetchTaskBoard(): void {
  usePrefetchQuery(buildBoardOptions({}))
}

export interface ColumnPaging {
  isLoading: boolean
  hasFailed: boolean
  loadMore: () => void
}

/**
 * Replaces a column's first page once the user scrolls past it. It starts from the top and not from
 * the board's cursor, which changes with each move and would discard the loaded pages.
 */
function usePagedColumn(column: TaskColumnRead, filter: TaskFilter) {
  const [isRequested, setIsRequested] = useState(false)
  const isPaged = isRequested && column.nextCursor !== null
  const request = { query: { ...filter, status: column.status, limit: PAGE_SIZE } }
  const query = useInfiniteQuery({
    ...listTasksInfiniteOptions(request),
    ...buildPagingOptions<TaskRead>(),
    initialPageParam: request,
    enabled: isPaged,
    // Pages from an earlier visit would replace the board's newer cards.
    gcTime: 0,
  })

  function loadMore(): void {
    if (!isPaged) {
      setIsRequested(column.nextCursor !== null)
    } else if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage()
    } else if (query.isError) {
      void query.refetch()
    }
  }

  const paging: ColumnPaging = {
    isLoading: query.isLoading || query.isFetchingNextPage,
    hasFailed: isPaged && query.isError,
    loadMore,
  }
  return { column: isPaged && query.data ? { ...column, items: query.data } : column, paging }
}

/** The columns with their loaded pages and the moves in progress. A refused move drops out. */
export function useBoardColumns([todo, inProgress, done]: TaskColumnRead[], filter: TaskFilter) {
  const pagedColumns = {
    todo: usePagedColumn(todo, filter),
    in_progress: usePagedColumn(inProgress, filter),
    done: usePagedColumn(done, filter),
  }
  const queryClient = useQueryClient()
  const [pendingMoves, setPendingMoves] = useState<PendingMove[]>([])
  const { perform } = useMoveTask()

  async function moveTask(move: PendingMove): Promise<void> {
    const { task, ...body } = move
    setPendingMoves((moves) => [...moves, move])
    await perform({ path: { task_id: task.id }, body })
    setPendingMoves((moves) => moves.filter((pendingMove) => pendingMove !== move))
  }

  const savedColumns = Object.values(pagedColumns).map(({ column }) => column)
  return {
    columns: pendingMoves.reduce(applyMove, savedColumns),
    getPaging: (status: TaskStatus) => pagedColumns[status].paging,
    moveTask,
    refetch: () => invalidateTopics(queryClient, ['tasks']),
  }
}
