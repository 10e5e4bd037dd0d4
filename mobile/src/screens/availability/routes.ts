import type { ScreenMap } from '../../navigation/types'

export type AvailabilityRoutes = {
  Availability: undefined
}

export const availabilityScreens: ScreenMap<AvailabilityRoutes> = {}
