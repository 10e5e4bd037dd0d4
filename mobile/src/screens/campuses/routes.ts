import type { ScreenMap } from '../../navigation/types'
import { CampusesScreen } from './CampusesScreen'
import { CampusFormScreen } from './CampusFormScreen'

export type CampusRoutes = {
  Campuses: undefined
  CampusForm: { campusId: string } | undefined
}

export const campusScreens: ScreenMap<CampusRoutes> = {
  Campuses: { component: CampusesScreen, requiredRole: 'admin' },
  CampusForm: { component: CampusFormScreen, requiredRole: 'admin' },
}
