import type { ScreenMap } from '../../navigation/types'

export type ResourceRoutes = {
  Resources: undefined
  Resource: { resourceId: string }
}

export const resourceScreens: ScreenMap<ResourceRoutes> = {}
