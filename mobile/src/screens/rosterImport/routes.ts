import type { ScreenMap } from '../../navigation/types'
import { RosterImportScreen } from './RosterImportScreen'

export type RosterImportRoutes = {
  RosterImport: undefined
}

export const rosterImportScreens: ScreenMap<RosterImportRoutes> = {
  RosterImport: { component: RosterImportScreen, requiredRole: 'admin' },
}
