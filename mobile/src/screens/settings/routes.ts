import type { ScreenMap } from '../../navigation/types'

export type SettingsRoutes = {
  Preferences: undefined
  Account: undefined
  Organization: undefined
}

export const settingsScreens: ScreenMap<SettingsRoutes> = {}
