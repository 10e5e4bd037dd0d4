/** A day is a church date, such as `2027-01-17`, so days compare as strings. */
import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { addWeeks } from 'date-fns/addWeeks'
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval'
import { endOfMonth } from 'date-fns/endOfMonth'
import { startOfMonth } from 'date-fns/startOfMonth'
import { startOfWeek } from 'date-fns/startOfWeek'

import type { EventSummaryRead } from '../../api/generated/types.gen'
import type { EventFilter } from '../../hooks/schedule/calendar'
import { getChurchNow, toRequestDate, toRequestTime, toWallTime } from '../../utils/wallTime'

export type CalendarPeriod = 'month' | 'week'

const SCHEDULE_MONTH_COUNT = 12

export function getToday(): string {
  return toRequestDate(getChurchNow())
}

/** The first and last dates on which an event can start. */
export function getScheduleLimits(): { minimumDate: Date; maximumDate: Date } {
  const now = getChurchNow()
  return {
    minimumDate: addMonths(now, -SCHEDULE_MONTH_COUNT),
    maximumDate: addMonths(now, SCHEDULE_MONTH_COUNT),
  }
}

/** Sunday to Saturday. */
export function listWeekDays(day: string): string[] {
  const sunday = startOfWeek(toWallTime(day))
  return Array.from({ length: 7 }, (_, index) => toRequestDate(addDays(sunday, index)))
}

/** The weeks of the month of `day`. A day of another month is null. */
export function listMonthWeeks(day: string): (string | null)[][] {
  const start = startOfMonth(toWallTime(day))
  const end = endOfMonth(start)
  const [firstDay, lastDay] = [start, end].map(toRequestDate)
  return eachWeekOfInterval({ start, end }).map((sunday) =>
    listWeekDays(toRequestDate(sunday)).map((weekDay) =>
      weekDay >= firstDay && weekDay <= lastDay ? weekDay : null,
    ),
  )
}

function getPeriodStart(date: Date, period: CalendarPeriod): string {
  return toRequestDate(period === 'month' ? startOfMonth(date) : startOfWeek(date))
}

/**
 * The day to select in the previous or next period: today if it is in that period, or else its
 * first day. It is null beyond the schedule's limits.
 */
export function findAdjacentDay(day: string, period: CalendarPeriod, step: -1 | 1): string | null {
  const addPeriods = period === 'month' ? addMonths : addWeeks
  const start = getPeriodStart(addPeriods(toWallTime(day), step), period)
  const { minimumDate, maximumDate } = getScheduleLimits()
  if (start < getPeriodStart(minimumDate, period) || start > toRequestDate(maximumDate)) {
    return null
  }
  return start === getPeriodStart(getChurchNow(), period) ? getToday() : start
}

/** The events that overlap an inclusive range. One that ends at midnight is not on the next day. */
export function selectEventsInRange(
  events: EventSummaryRead[],
  firstDay: string,
  lastDay = firstDay,
): EventSummaryRead[] {
  const rangeStart = toRequestTime(firstDay)
  return events.filter(
    ({ startsAt, endsAt }) =>
      startsAt.slice(0, lastDay.length) <= lastDay &&
      endsAt.slice(0, rangeStart.length) > rangeStart,
  )
}

export function matchesFilter(event: EventSummaryRead, filter: EventFilter): boolean {
  return (
    (!filter.campusId || event.campusId === filter.campusId) &&
    (!filter.type || event.type === filter.type) &&
    (!filter.mine || event.myState !== null)
  )
}

export function hasEnded(event: EventSummaryRead): boolean {
  return new Date(event.endsAt).getTime() <= Date.now()
}

/** Counts only the slots that can still be filled. */
export function countOpenSlots(events: EventSummaryRead[]): number {
  return events.reduce((total, event) => total + (hasEnded(event) ? 0 : event.openCount), 0)
}
