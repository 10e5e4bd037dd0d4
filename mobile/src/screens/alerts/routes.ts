import type { ScreenMap } from '../../navigation/types'

export type AlertRoutes = {
  Alerts: undefined
}

export const alertScreens: ScreenMap<AlertRoutes> = {}
