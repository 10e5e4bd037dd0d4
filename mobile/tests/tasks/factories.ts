import type { TaskColumnRead, TaskRead, TaskStatus } from '../../src/api/generated/types.gen'

export function buildTask(id: string, overrides: Partial<TaskRead> = {}): TaskRead {
  return {
    id,
    title: `Task ${id}`,
    details: '',
    checklist: [],
    status: 'todo',
    campusId: null,
    campusName: null,
    assignee: null,
    dueAt: null,
    dueState: null,
    repeatRule: 'none',
    createdBy: null,
    createdAt: '2027-01-03T09:00:00-06:00',
    completedBy: null,
    completedAt: null,
    canDelete: true,
    ...overrides,
  }
}

export function buildColumns(tasks: TaskRead[]): TaskColumnRead[] {
  return (['todo', 'in_progress', 'done'] satisfies TaskStatus[]).map((status) => {
    const items = tasks.filter((task) => task.status === status)
    return { status, items, totalCount: items.length, nextCursor: null }
  })
}
