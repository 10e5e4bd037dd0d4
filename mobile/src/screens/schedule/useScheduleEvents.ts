import type { EventSummaryRead } from '../../api/generated/types.gen'
import type { ListQueryState } from '../../components/layouts/ListScaffold'
import { getVisibleData } from '../../components/states/QueryView'
import { type EventFilter, useMonthEvents, useUpcomingEvents } from '../../hooks/schedule/calendar'
import { toRequestDate } from '../../utils/wallTime'
import {
  type CalendarPeriod,
  getToday,
  hasEnded,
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
  /** The start of the last cached event, while later ones need a connection. */
  lastCachedStart?: string
  getDayHeading: (event: EventSummaryRead) => string
}

/** An event that began before `firstDay` is listed under `firstDay`. */
function formatStartHeading(event: EventSummaryRead, firstDay: string): string {
  const startDay = toRequestDate(event.startsAt)
  return formatDayHeading(startDay < firstDay ? firstDay : startDay)
}

/** Offline, a filter that has no cached list applies to the cached unfiltered one. */
function useEventList(filter: EventFilter, isEnabled: boolean): ScheduleEvents {
  const filteredQuery = useUpcomingEvents(filter, isEnabled)
  const unfilteredQuery = useUpcomingEvents({}, false)
  const isFallback = filteredQuery.isPaused && getVisibleData(filteredQuery) === undefined
  const sourceQuery = isFallback ? unfilteredQuery : filteredQuery
  const events = getVisibleData(sourceQuery)
  // A cached list still has the events that ended since it was fetched.
  const data = events?.filter(
    (event) => !hasEnded(event) && (!isFallback || matchesFilter(event, filter)),
  )
  const isTruncated = filteredQuery.isPaused && sourceQuery.hasNextPage
  return {
    listQuery: {
      ...filteredQuery,
      data,
      isPlaceholderData: !isFallback && filteredQuery.isPlaceholderData,
    },
    lastCachedStart: isTruncated ? events?.at(-1)?.startsAt : undefined,
    getDayHeading: (event) => formatStartHeading(event, getToday()),
  }
}

export function useScheduleEvents(
  view: ScheduleView,
  selectedDay: string,
  filter: EventFilter,
): ScheduleEvents {
  const eventList = useEventList(filter, view === 'list')
  const { data, error, isPaused, refetch } = useMonthEvents(selectedDay, view !== 'list')
  if (view === 'list') {
    return eventList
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
