import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { t } from 'i18next'
import type * as z from 'zod'

import { toWallTime } from '../../utils/wallTime'

const MAX_DAY_COUNT = 366

export interface DateRange {
  startsOn: string
  endsOn: string
}

/** Counts both `startsOn` and `endsOn`. */
export function countRangeDays({ startsOn, endsOn }: DateRange): number {
  return differenceInCalendarDays(toWallTime(endsOn), toWallTime(startsOn)) + 1
}

/** The server's rule for an inclusive range, for a schema's `superRefine`. */
export function validateDateRange(range: DateRange, context: z.RefinementCtx): void {
  const dayCount = countRangeDays(range)
  if (dayCount < 1 || dayCount > MAX_DAY_COUNT) {
    const message = t(`availability.range.${dayCount < 1 ? 'endBeforeStart' : 'tooLong'}`)
    context.addIssue({ code: 'custom', path: ['endsOn'], message })
  }
}
