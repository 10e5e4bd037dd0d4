import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query'
import { addMonths } from 'date-fns/addMonths'
import { endOfMonth } from 'date-fns/endOfMonth'
import { endOfWeek } from 'date-fns/endOfWeek'
import { startOfMonth } from 'date-fns/startOfMonth'
import { startOfWeek } from 'date-fns/startOfWeek'
import { useEffect } from 'react'

import {
  listCalendarEventsOptions,
  listUpcomingEventsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen'
import type { EventSummaryRead, EventType, OwnShiftRead } from '../../api/generated/types.gen'
import { PERSISTED } from '../../services/queryPersistence'
import { getChurchNow, toRequestDate, toWallTime } from '../../utils/wallTime'
import { buildPagingOptions } from '../paging'
import { buildEventOptions } from './events'

export interface EventFilter {
  campusId?: string
  type?: EventType
  mine?: true
}

/** Unfiltered and in whole weeks, so one cached response serves every filter and the week view. */
function buildMonthOptions(day: Date) {
  const query = {
    firstDay: toRequestDate(startOfWeek(startOfMonth(day))),
    lastDay: toRequestDate(endOfWeek(endOfMonth(day))),
  }
  return { ...listCalendarEventsOptions({ query }), ...PERSISTED }
}

function buildUpcomingOptions(filter: EventFilter) {
  return {
    ...listUpcomingEventsInfiniteOptions({ query: filter }),
    ...buildPagingOptions<EventSummaryRead>(),
    ...PERSISTED,
  }
}

/** The events of every week that overlaps the month of `day`. */
export function useMonthEvents(day: string, isEnabled: boolean) {
  return useQuery({ ...buildMonthOptions(toWallTime(day)), enabled: isEnabled })
}

export function useUpcomingEvents(filter: EventFilter, isEnabled: boolean) {
  return useInfiniteQuery({ ...buildUpcomingOptions(filter), enabled: isEnabled })
}

/** Caches the events of `nextShifts`, this month, next month and the list, for reading offline. */
export function useSchedulePrefetch(nextShifts: OwnShiftRead[]): void {
  const queryClient = useQueryClient()
  useEffect(() => {
    for (const { eventId } of nextShifts) {
      void queryClient.prefetchQuery(buildEventOptions(eventId))
    }
    void queryClient.prefetchQuery(buildMonthOptions(getChurchNow()))
    void queryClient.prefetchQuery(buildMonthOptions(addMonths(getChurchNow(), 1)))
    void queryClient.prefetchInfiniteQuery(buildUpcomingOptions({}))
  }, [nextShifts, queryClient])
}
