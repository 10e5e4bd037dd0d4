/**
 * A wall time is a `Date` whose local fields show the church's clock, wherever the phone is. It is
 * for display and pickers only: compare instants with `new Date(timestamp)`.
 */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { t } from 'i18next'

import { useSessionStore } from '../stores/sessionStore'

const WALL_TIME_LENGTH = 'yyyy-MM-ddTHH:mm:ss'.length

/** A response's timestamp or date, a form's value, or a wall time. */
type WallTimeInput = string | Date

export function toWallTime(value: WallTimeInput): Date {
  return typeof value === 'string' ? parseISO(value.slice(0, WALL_TIME_LENGTH)) : value
}

export function getNowAtOffset(utcOffsetMinutes: number): Date {
  return toWallTime(new Date(Date.now() + utcOffsetMinutes * 60_000).toISOString())
}

export function getChurchNow(): Date {
  const church = useSessionStore.getState().account?.membership?.church
  return getNowAtOffset(church?.utcOffsetMinutes ?? 0)
}

/** Negative for a day in the past. */
export function countDaysFromToday(value: WallTimeInput): number {
  return differenceInCalendarDays(toWallTime(value), getChurchNow())
}

/** Formats with a date-fns pattern. */
export function formatWallTime(value: WallTimeInput, pattern: string): string {
  return format(toWallTime(value), pattern)
}

/** `2027-01-17`, as a request sends a date. */
export function toRequestDate(value: WallTimeInput): string {
  return formatWallTime(value, 'yyyy-MM-dd')
}

/** `2027-01-17T09:00:00`, as a request sends a picked time. */
export function toRequestTime(value: WallTimeInput): string {
  return formatWallTime(value, "yyyy-MM-dd'T'HH:mm:00")
}

/** `9:00 AM` */
export function formatTime(value: WallTimeInput): string {
  return formatWallTime(value, 'h:mm a')
}

/** `9:00 – 10:15 AM`, or `10:30 AM – 12:00 PM` */
export function formatTimeRange(start: WallTimeInput, end: WallTimeInput): string {
  const isSamePeriod = formatWallTime(start, 'P a') === formatWallTime(end, 'P a')
  return `${formatWallTime(start, isSamePeriod ? 'h:mm' : 'h:mm a')} – ${formatTime(end)}`
}

/** `Jan 17`, with the year if it is not this year. */
export function formatDate(value: WallTimeInput): string {
  const isThisYear = toWallTime(value).getFullYear() === getChurchNow().getFullYear()
  return formatWallTime(value, isThisYear ? 'MMM d' : 'MMM d, yyyy')
}

/** `Sun, Jan 17` */
export function formatDay(value: WallTimeInput): string {
  return `${formatWallTime(value, 'EEE')}, ${formatDate(value)}`
}

/** `Today`, `Tomorrow`, `Yesterday`, or `Jan 17` */
export function formatRelativeDate(value: WallTimeInput): string {
  switch (countDaysFromToday(value)) {
    case -1:
      return t('common.yesterday')
    case 0:
      return t('common.today')
    case 1:
      return t('common.tomorrow')
    default:
      return formatDate(value)
  }
}

/** `Today, 9:12 AM`, or `Jan 6, 7:40 PM` */
export function formatDateTime(value: WallTimeInput): string {
  return `${formatRelativeDate(value)}, ${formatTime(value)}`
}
