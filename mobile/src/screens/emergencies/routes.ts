import type { ScreenMap } from '../../navigation/types'

export type EmergencyRoutes = {
  RaiseEmergency: undefined
  Emergency: { emergencyId: string }
}

export const emergencyScreens: ScreenMap<EmergencyRoutes> = {}
