import type { ScreenMap } from '../../navigation/types'
import { AlertsScreen } from './AlertsScreen'

export type AlertRoutes = {
  Alerts: undefined
}

export const alertScreens: ScreenMap<AlertRoutes> = {
  Alerts: { component: AlertsScreen },
}
