import type { ScreenMap } from '../../navigation/types'
import { TaskFormScreen } from './TaskFormScreen'
import { TaskScreen } from './TaskScreen'

export type TaskRoutes = {
  Task: { taskId: string }
  /** `campusId` and `assigneeId` prefill a new task. */
  TaskForm: { taskId?: string; campusId?: string; assigneeId?: string } | undefined
}

export const taskScreens: ScreenMap<TaskRoutes> = {
  Task: { component: TaskScreen },
  TaskForm: { component: TaskFormScreen },
}
