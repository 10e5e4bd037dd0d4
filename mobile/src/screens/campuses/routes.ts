import type { ScreenMap } from '../../navigation/types'

export type CampusRoutes = {
  Campuses: undefined
}

export const campusScreens: ScreenMap<CampusRoutes> = {}
