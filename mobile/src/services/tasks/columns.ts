import type {
  ReadTaskBoardData,
  TaskBoardRead,
  TaskColumnRead,
  TaskRead,
  TaskStatus,
} from '../../api/generated/types.gen'

export type TaskFilter = NonNullable<ReadTaskBoardData['query']>

export interface DropTarget {
  status: TaskStatus
  /** The visible card above the drop point. Null is the top of the column. */
  afterTaskId: string | null
}

export interface PendingMove extends DropTarget {
  task: TaskRead
}

/** The index at which `afterTaskId` inserts a card into `tasks`. */
export function getInsertionIndex(tasks: TaskRead[], afterTaskId: string | null): number {
  return tasks.findIndex(({ id }) => id === afterTaskId) + 1
}

/** The target that leaves `task` where it is in `tasks`. */
export function getCurrentTarget(tasks: TaskRead[], task: TaskRead): DropTarget {
  const index = tasks.findIndex(({ id }) => id === task.id)
  return { status: task.status, afterTaskId: tasks[index - 1]?.id ?? null }
}

/** Idempotent, because a refetch can show the move before its request has settled. */
export function applyMove(columns: TaskColumnRead[], move: PendingMove): TaskColumnRead[] {
  return columns.map((column) => {
    const items = column.items.filter(({ id }) => id !== move.task.id)
    if (column.status === move.status) {
      const movedTask = { ...move.task, status: move.status }
      items.splice(getInsertionIndex(items, move.afterTaskId), 0, movedTask)
    }
    return { ...column, items, totalCount: column.totalCount + items.length - column.items.length }
  })
}

/** Filters the loaded cards, for use until the server has answered, as when offline. */
export function filterBoard(board: TaskBoardRead, filter: TaskFilter): TaskBoardRead {
  const columns = board.columns.map((column) => {
    const items = column.items.filter(
      (task) =>
        (!filter.campusId || task.campusId === filter.campusId) &&
        (!filter.assigneeId || task.assignee?.id === filter.assigneeId),
    )
    return { ...column, items, totalCount: items.length, nextCursor: null }
  })
  return { columns }
}
