import type { ScreenMap } from '../../navigation/types'
import { AccountFormScreen } from './AccountFormScreen'
import { AccountScreen } from './AccountScreen'
import { ChurchFormScreen } from './ChurchFormScreen'
import { DevicesScreen } from './DevicesScreen'
import { OrganizationScreen } from './OrganizationScreen'
import { PreferencesScreen } from './PreferencesScreen'

export type SettingsRoutes = {
  Preferences: undefined
  Account: undefined
  AccountForm: undefined
  Devices: undefined
  Organization: undefined
  ChurchForm: undefined
}

export const settingsScreens: ScreenMap<SettingsRoutes> = {
  Preferences: { component: PreferencesScreen },
  Account: { component: AccountScreen },
  AccountForm: { component: AccountFormScreen },
  Devices: { component: DevicesScreen },
  Organization: { component: OrganizationScreen, requiredRole: 'admin' },
  ChurchForm: { component: ChurchFormScreen, requiredRole: 'admin' },
}
