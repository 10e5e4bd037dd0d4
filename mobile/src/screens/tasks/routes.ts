import type { ScreenMap } from '../../navigation/types'

export type TaskRoutes = {
  Task: { taskId: string }
}

export const taskScreens: ScreenMap<TaskRoutes> = {}
