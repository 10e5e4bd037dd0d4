import type { EventSummaryRead } from '../../api/generated/types.gen'
import type { ListQueryState } from '../../components/layouts/ListScaffold'
import { type EventFilter, useMonthEvents, useUpcomingEvents } from '../../hooks/schedule/calendar'
import { toRequestDate } from '../../utils/wallTime'
import {
  type CalendarPeriod,
  getToday,
  listWeekDays,
  matchesFilter,
  selectEventsInRange,
} from './calendarDays'
import { formatDayHeading } from './dateText'

export type ScheduleView = CalendarPeriod | 'list'

interface ScheduleEvents {
  /** The events of the selected day, of its week, or from now on. */
  listQuery: ListQueryState<EventSummaryRead>
  /** The filtered events of the selected day's month, for the calendar. */
  monthEvents?: EventSummaryRead[]
  getDayHeading: (event: EventSummaryRead) => string
}

/** An event that began before `firstDay` is listed under `firstDay`. */
function formatStartHeading(event: EventSummaryRead, firstDay: string): string {
  const startDay = toRequestDate(event.startsAt)
  return formatDayHeading(startDay < firstDay ? firstDay : startDay)
}

export function useScheduleEvents(
  view: ScheduleView,
  selectedDay: string,
  filter: EventFilter,
): ScheduleEvents {
  const upcomingQuery = useUpcomingEvents(filter, view === 'list')
  const { data, error, isPaused, refetch } = useMonthEvents(selectedDay, view !== 'list')
  if (view === 'list') {
    return {
      listQuery: upcomingQuery,
      getDayHeading: (event) => formatStartHeading(event, getToday()),
    }
  }
  const days = view === 'week' ? listWeekDays(selectedDay) : [selectedDay]
  const monthEvents = data?.filter((event) => matchesFilter(event, filter))
  const listedEvents = monthEvents && selectEventsInRange(monthEvents, days[0], days.at(-1))
  return {
    listQuery: { data: listedEvents, error, isPaused, refetch },
    monthEvents,
    getDayHeading: (event) => formatStartHeading(event, days[0]),
  }
}
