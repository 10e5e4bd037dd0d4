import { t } from 'i18next'

import type { EventSummaryRead } from '../../api/generated/types.gen'
import {
  countDaysFromToday,
  formatDate,
  formatDay,
  formatTime,
  formatTimeRange,
  formatWallTime,
  toRequestDate,
} from '../../utils/wallTime'

const ORDINAL_WEEKS = ['first', 'second', 'third', 'fourth', 'fifth'] as const
const MAX_RELATIVE_WEEKS = 12

/** `second`, for a `week` of the month from 1 to 5. */
export function formatWeekOrdinal(week: number): string {
  return t(`schedule.ordinals.${ORDINAL_WEEKS[week - 1]}`)
}

/** `Sunday, January 17` */
export function formatDayHeading(day: string): string {
  return formatWallTime(day, 'EEEE, MMMM d')
}

/** `Sun 9:00 AM`, for a row that has a `DateTile`. */
export function formatWeekdayTime(startsAt: string): string {
  return formatWallTime(startsAt, 'EEE h:mm a')
}

/** `Jan 15`, `Jan 15 – 22`, or `Jan 31 – Feb 6` */
export function formatDateRange(firstDay: string, lastDay: string): string {
  if (firstDay === lastDay) {
    return formatDate(firstDay)
  }
  const firstText = formatWallTime(firstDay, 'MMM d')
  const lastText = formatDate(lastDay)
  const isSameMonth = formatWallTime(firstDay, 'yyyy-MM') === formatWallTime(lastDay, 'yyyy-MM')
  return `${firstText} – ${isSameMonth ? lastText.replace(/^\S+ /, '') : lastText}`
}

/** Includes the days only if the event spans several. */
export function formatEventTimes({
  startsAt,
  endsAt,
}: Pick<EventSummaryRead, 'startsAt' | 'endsAt'>): string {
  if (toRequestDate(startsAt) === toRequestDate(endsAt)) {
    return formatTimeRange(startsAt, endsAt)
  }
  return [startsAt, endsAt].map((time) => `${formatDay(time)}, ${formatTime(time)}`).join(' – ')
}

export function describeLastServed(lastServedOn: string | null): string {
  if (!lastServedOn) {
    return t('schedule.candidates.neverServed')
  }
  const dayCount = -countDaysFromToday(lastServedOn)
  const weekCount = Math.floor(dayCount / 7)
  if (dayCount <= 0) {
    return t('schedule.candidates.servedToday')
  }
  if (weekCount === 0) {
    return t('schedule.candidates.servedDaysAgo', { count: dayCount })
  }
  return weekCount <= MAX_RELATIVE_WEEKS
    ? t('schedule.candidates.servedWeeksAgo', { count: weekCount })
    : t('schedule.candidates.servedOn', { date: formatDate(lastServedOn) })
}
