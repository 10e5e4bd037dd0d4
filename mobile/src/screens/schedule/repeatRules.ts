import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { t } from 'i18next'

import type { EventRepeatRead, RepeatFrequency } from '../../api/generated/types.gen'
import { zRepeatFrequency } from '../../api/generated/zod.gen'
import type { Option } from '../../components/overlays/OptionSheet'
import { formatDate, formatWallTime, toWallTime } from '../../utils/wallTime'
import { formatWeekOrdinal } from './dateText'

const SHORTEST_MONTH_DAY_COUNT = 28

/** Whether `day` is among the last 7 of its month. */
export function isInLastWeek(day: string): boolean {
  const date = toWallTime(day)
  return date.getDate() + 7 > getDaysInMonth(date)
}

/** `Monthly on the second Sunday` */
function describeFrequency(frequency: RepeatFrequency, anchorDay: string): string {
  return t(`schedule.repeat.${frequency}`, {
    weekday: formatWallTime(anchorDay, 'EEEE'),
    dayOfMonth: formatWallTime(anchorDay, 'do'),
    ordinal: formatWeekOrdinal(Math.ceil(toWallTime(anchorDay).getDate() / 7)),
  })
}

export function describeRepeat({ frequency, anchorDate, until }: EventRepeatRead): string {
  const rule = describeFrequency(frequency, anchorDate)
  return until ? t('schedule.repeat.until', { rule, date: formatDate(until) }) : rule
}

function describeShortMonths(frequency: RepeatFrequency, anchorDay: string): string | undefined {
  if (toWallTime(anchorDay).getDate() <= SHORTEST_MONTH_DAY_COUNT) {
    return undefined
  }
  if (frequency === 'monthly_by_date') {
    return t('schedule.repeat.shortMonths')
  }
  return frequency === 'monthly_by_weekday' ? t('schedule.repeat.fifthWeek') : undefined
}

/**
 * The ways in which an event on `day` can repeat. An existing `series` always keeps its own
 * frequency among them, and ends by its last date instead of "Doesn't repeat".
 */
export function listFrequencyOptions(
  day: string,
  series?: Pick<EventRepeatRead, 'frequency' | 'anchorDate'>,
): Option<RepeatFrequency | null>[] {
  const options = zRepeatFrequency.options
    .filter(
      (value) =>
        value !== 'monthly_by_last_weekday' || isInLastWeek(day) || value === series?.frequency,
    )
    .map((value) => {
      const anchorDay = value === series?.frequency ? series.anchorDate : day
      return {
        value,
        label: describeFrequency(value, anchorDay),
        description: describeShortMonths(value, anchorDay),
      }
    })
  return series ? options : [{ value: null, label: t('schedule.repeat.none') }, ...options]
}
