import { randomUUID } from 'node:crypto'

import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { format } from 'date-fns/format'
import { nextSunday } from 'date-fns/nextSunday'
import { startOfMonth } from 'date-fns/startOfMonth'

import type { EventCreate, EventRead } from '../../src/api/generated/types.gen'
import { expect } from '../support/fixtures'
import type { Phone } from '../support/Phone'

// Far enough ahead to be in the future in every zone.
const FIRST_SUNDAY = nextSunday(startOfMonth(addMonths(new Date(), 2)))

/** A future Sunday, or the day `dayCount` days after it, in a date-fns `pattern`. */
export function formatTestDay(dayCount = 0, pattern = 'yyyy-MM-dd'): string {
  return format(addDays(FIRST_SUNDAY, dayCount), pattern)
}

/** Calls the API, expects success, and returns any response body. */
export async function requestJson(phone: Phone, method: string, path: string, data?: object) {
  const response = await phone.callApi(method, path, data)
  await expect(response).toBeOK()
  return response.status() === 204 ? undefined : response.json()
}

export async function findIdByName(phone: Phone, path: string, name: string): Promise<string> {
  const records: { id: string; name: string }[] = await requestJson(phone, 'GET', path)
  return records.filter((record) => record.name === name)[0].id
}

/** Creates "Morning service" on the test Sunday at 9:00, with one Medical shift. */
export async function createEvent(
  leader: Phone,
  overrides: Partial<EventCreate> = {},
): Promise<EventRead> {
  return requestJson(leader, 'POST', '/events', {
    id: randomUUID(),
    title: 'Morning service',
    type: 'service',
    campusId: await findIdByName(leader, '/campuses', 'Main Campus'),
    startsAt: `${formatTestDay()}T09:00:00`,
    endsAt: `${formatTestDay()}T10:15:00`,
    shifts: [{ roleName: 'Medical', slotCount: 2 }],
    ...overrides,
  })
}

export async function assignMember(leader: Phone, shiftId: string, name: string): Promise<void> {
  const memberId = await findIdByName(leader, '/teammates', name)
  await requestJson(leader, 'POST', `/shifts/${shiftId}/assignments`, { memberId })
}
