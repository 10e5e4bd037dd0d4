import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'

import type { Phone } from './Phone'

export async function requestJson(phone: Phone, method: string, path: string, data?: object) {
  const response = await phone.callApi(method, path, data)
  await expect(response).toBeOK()
  return response.status() === 204 ? undefined : response.json()
}

async function findIdByName(phone: Phone, path: string, name: string): Promise<string> {
  const records: { id: string; name: string }[] = await requestJson(phone, 'GET', path)
  return records.filter((record) => record.name === name)[0].id
}

/** Creates "Harvest supper" at Main Campus in 30 minutes, with `names` on its 3 North doors slots. */
export async function createImminentShift(leader: Phone, names: string[]): Promise<void> {
  const startTime = Date.now() + 30 * 60_000
  const event = await requestJson(leader, 'POST', '/events', {
    id: randomUUID(),
    title: 'Harvest supper',
    type: 'other',
    campusId: await findIdByName(leader, '/campuses', 'Main Campus'),
    startsAt: new Date(startTime).toISOString(),
    endsAt: new Date(startTime + 90 * 60_000).toISOString(),
    shifts: [{ roleName: 'North doors', slotCount: 3 }],
  })
  for (const name of names) {
    await requestJson(leader, 'POST', `/shifts/${event.shifts[0].id}/assignments`, {
      memberId: await findIdByName(leader, '/teammates', name),
    })
  }
}

/** Raises an emergency at Main Campus through the API. */
export async function raiseEmergency(sender: Phone, content: object): Promise<void> {
  const campusId = await findIdByName(sender, '/campuses', 'Main Campus')
  await requestJson(sender, 'POST', '/emergencies', { id: randomUUID(), campusId, ...content })
}

/** Keeps the button pressed until the form has gone. */
export async function holdToSend(phone: Phone): Promise<void> {
  const button = phone.findControl(/^Hold to send/)
  await button.hover()
  await phone.page.mouse.down()
  await expect(button).toBeHidden()
  await phone.page.mouse.up()
}
