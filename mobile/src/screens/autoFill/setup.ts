import { addMonths } from 'date-fns/addMonths'
import * as z from 'zod'

import { zAutoFillRequest } from '../../api/generated/zod.gen'
import { getChurchNow, toRequestDate } from '../../utils/wallTime'
import { type DateRange, validateDateRange } from '../availability/dateRange'

export const PERIODS = ['month', 'quarter', 'custom'] as const

const MONTH_COUNTS = { month: 1, quarter: 3 }

export function buildPresetRange(period: keyof typeof MONTH_COUNTS): DateRange {
  const today = getChurchNow()
  return {
    startsOn: toRequestDate(today),
    endsOn: toRequestDate(addMonths(today, MONTH_COUNTS[period])),
  }
}

/** The dates in the form count only while `period` is `custom`. */
export const setupSchema = zAutoFillRequest
  .extend({ period: z.enum(PERIODS) })
  .transform((setup) =>
    setup.period === 'custom' ? setup : { ...setup, ...buildPresetRange(setup.period) },
  )
  .superRefine(validateDateRange)

export type AutoFillSetup = z.output<typeof setupSchema>
