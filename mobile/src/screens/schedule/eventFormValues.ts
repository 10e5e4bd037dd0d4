import { addHours } from 'date-fns/addHours'
import { addMinutes } from 'date-fns/addMinutes'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { setHours } from 'date-fns/setHours'
import { startOfHour } from 'date-fns/startOfHour'
import { t } from 'i18next'
import type * as z from 'zod'

import type { EditScope, EventRead, EventUpdate } from '../../api/generated/types.gen'
import { zEventCreate, zEventRepeat } from '../../api/generated/zod.gen'
import {
  formatDate,
  getChurchNow,
  toRequestDate,
  toRequestTime,
  toWallTime,
} from '../../utils/wallTime'
import { getToday } from './calendarDays'

const DEFAULT_START_HOUR = 9
const DEFAULT_DURATION_MINUTES = 90

const zEventFields = zEventCreate
  .pick({ title: true, type: true, campusId: true, startsAt: true, endsAt: true })
  .extend({ frequency: zEventRepeat.shape.frequency.nullable(), until: zEventRepeat.shape.until })

export type EventFormValues = z.infer<typeof zEventFields>

export function buildEventSchema(event?: EventRead) {
  return zEventFields
    .refine(({ startsAt, endsAt }) => endsAt > startsAt, {
      path: ['endsAt'],
      error: t('schedule.eventForm.endBeforeStart'),
    })
    .refine(
      // One occurrence may move beyond the unchanged end of its series.
      ({ startsAt, frequency, until }) =>
        !frequency || !until || until === event?.repeat?.until || until >= toRequestDate(startsAt),
      { path: ['until'], error: t('errors.repeat_until_before_start') },
    )
}

/** An event for today starts at the next full hour, so that it has not already ended. */
export function buildNewEventValues(campusId: string, day = getToday()): EventFormValues {
  const start =
    day === getToday()
      ? startOfHour(addHours(getChurchNow(), 1))
      : setHours(toWallTime(day), DEFAULT_START_HOUR)
  return {
    title: '',
    type: 'service',
    campusId,
    startsAt: toRequestTime(start),
    endsAt: toRequestTime(addMinutes(start, DEFAULT_DURATION_MINUTES)),
    frequency: null,
    until: null,
  }
}

export function toEventValues(event: EventRead): EventFormValues {
  return {
    title: event.title,
    type: event.type,
    campusId: event.campusId,
    startsAt: toRequestTime(event.startsAt),
    endsAt: toRequestTime(event.endsAt),
    frequency: event.repeat?.frequency ?? null,
    until: event.repeat?.until ?? null,
  }
}

export function toEventBody({ frequency, until, ...fields }: EventFormValues) {
  return { ...fields, repeat: frequency && { frequency, until } } satisfies EventUpdate
}

/** The end that keeps the duration when the start moves from `oldStart` to `newStart`. */
export function computeMovedEnd(end: string, oldStart: string, newStart: string): string {
  // Read as UTC, wall times are unaffected by the clock changes of the phone's zone.
  const minuteCount = differenceInMinutes(`${newStart}Z`, `${oldStart}Z`)
  return toRequestTime(addMinutes(`${end}Z`, minuteCount).toISOString())
}

/** A change to the rule of a series cannot apply to one date. */
export function listAllowedScopes(event: EventRead, values: EventFormValues): EditScope[] {
  const { repeat, editScopes } = event
  const hasNewRule =
    repeat !== null && (values.frequency !== repeat.frequency || values.until !== repeat.until)
  return editScopes.filter((scope) => !hasNewRule || scope !== 'this')
}

/** What saving `values` does to the people on `event` and to its other dates. May be empty. */
export function describeEditConsequences(event: EventRead, values: EventFormValues): string {
  const { repeat } = event
  const oldValues = toEventValues(event)
  const hasNewDate = toRequestDate(values.startsAt) !== toRequestDate(event.startsAt)
  const hasNewTime = values.startsAt !== oldValues.startsAt || values.endsAt !== oldValues.endsAt
  const mayAffectPeople = repeat || event.shifts.some((shift) => shift.assignments.length > 0)
  return [
    mayAffectPeople && hasNewDate && t('schedule.eventForm.newDateMessage'),
    mayAffectPeople && hasNewTime && !hasNewDate && t('schedule.eventForm.newTimeMessage'),
    repeat && values.frequency !== repeat.frequency && t('schedule.eventForm.newFrequencyMessage'),
    repeat &&
      values.until &&
      (!repeat.until || values.until < repeat.until) &&
      t('schedule.eventForm.earlierEndMessage', { date: formatDate(values.until) }),
  ]
    .filter(Boolean)
    .join(' ')
}
