import type { ScreenMap } from '../../navigation/types'
import { EmergencyScreen } from './EmergencyScreen'
import { RaiseEmergencyScreen } from './RaiseEmergencyScreen'

export type EmergencyRoutes = {
  RaiseEmergency: undefined
  Emergency: { emergencyId: string }
}

export const emergencyScreens: ScreenMap<EmergencyRoutes> = {
  // On iOS a finger that drifts during the hold would otherwise start the back swipe.
  RaiseEmergency: { component: RaiseEmergencyScreen, options: { gestureEnabled: false } },
  Emergency: { component: EmergencyScreen, options: { animation: 'fade' } },
}
