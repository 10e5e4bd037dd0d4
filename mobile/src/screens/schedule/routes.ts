import type { ScreenMap } from '../../navigation/types'

export type ScheduleRoutes = {
  Event: { eventId: string }
  EventForm: { eventId?: string; date?: string } | undefined
}

export const scheduleScreens: ScreenMap<ScheduleRoutes> = {}
