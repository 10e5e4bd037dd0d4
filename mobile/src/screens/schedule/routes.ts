import type { ScreenMap } from '../../navigation/types'
import { EventFormScreen } from './EventFormScreen'
import { EventScreen } from './EventScreen'
import { RotationScreen } from './RotationScreen'
import { ShiftFormScreen } from './ShiftFormScreen'

export type ScheduleRoutes = {
  Event: { eventId: string }
  EventForm: { eventId?: string; date?: string } | undefined
  ShiftForm: { eventId: string; shiftId?: string }
  Rotation: { eventId: string; shiftId: string }
}

export const scheduleScreens: ScreenMap<ScheduleRoutes> = {
  Event: { component: EventScreen },
  EventForm: { component: EventFormScreen, requiredRole: 'leader' },
  ShiftForm: { component: ShiftFormScreen, requiredRole: 'leader' },
  Rotation: { component: RotationScreen, requiredRole: 'leader' },
}
