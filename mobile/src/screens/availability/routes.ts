import type { ScreenMap } from '../../navigation/types'
import { AvailabilityScreen } from './AvailabilityScreen'
import { CalendarFeedScreen } from './CalendarFeedScreen'
import { ServingPreferenceScreen } from './ServingPreferenceScreen'
import { UnavailabilityFormScreen } from './UnavailabilityFormScreen'

export type AvailabilityRoutes = {
  Availability: undefined
  CalendarFeed: undefined
  ServingPreference: undefined
  UnavailabilityForm: undefined
}

export const availabilityScreens: ScreenMap<AvailabilityRoutes> = {
  Availability: { component: AvailabilityScreen },
  CalendarFeed: { component: CalendarFeedScreen },
  ServingPreference: { component: ServingPreferenceScreen },
  UnavailabilityForm: { component: UnavailabilityFormScreen },
}
