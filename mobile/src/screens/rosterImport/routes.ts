import type { ScreenMap } from '../../navigation/types'

export type RosterImportRoutes = {
  RosterImport: undefined
}

export const rosterImportScreens: ScreenMap<RosterImportRoutes> = {}
