import { randomUUID } from 'node:crypto'

import { addDays } from 'date-fns/addDays'
import { format } from 'date-fns/format'

import type { EventRead } from '../../src/api/generated/types.gen'
import type { Phone } from '../support/Phone'
import { createEvent, findIdByName, requestJson } from './scheduleSetup'

export const EMPTY_CHURCH = { withContent: false }

/** The runner's date may differ from the church's by a day. */
export function formatDayFromToday(dayCount: number): string {
  return format(addDays(new Date(), dayCount), 'yyyy-MM-dd')
}

/** Defines CPR, which lasts 12 months, and grants it to `holderNames` as of 40 days ago. */
export async function createCprAccolade(admin: Phone, holderNames: string[]): Promise<string> {
  const id = randomUUID()
  await requestJson(admin, 'POST', '/accolades', { id, name: 'CPR', expiresMonths: 12 })
  for (const name of holderNames) {
    const memberId = await findIdByName(admin, '/teammates', name)
    const grant = { grantedOn: formatDayFromToday(-40) }
    await requestJson(admin, 'PUT', `/members/${memberId}/accolades/${id}`, grant)
  }
  return id
}

/** Creates an event whose one Medical slot `member` has accepted. */
export async function createAcceptedShift(leader: Phone, member: Phone): Promise<EventRead> {
  const event = await createEvent(leader, { shifts: [{ roleName: 'Medical', slotCount: 1 }] })
  await requestJson(member, 'POST', `/shifts/${event.shifts[0].id}/accept`)
  return event
}

/** The names of those who are on each shift of the event and have not declined. */
export async function listShiftPeople(phone: Phone, eventId: string): Promise<string[][]> {
  const event: EventRead = await requestJson(phone, 'GET', `/events/${eventId}`)
  return event.shifts.map(({ assignments }) =>
    assignments.filter(({ state }) => state !== 'declined').map(({ person }) => person.name),
  )
}
