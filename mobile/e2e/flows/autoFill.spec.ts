import { randomUUID } from 'node:crypto'

import type { EventSummaryRead } from '../../src/api/generated/types.gen'
import { expect, test } from '../support/fixtures'
import type { Phone } from '../support/Phone'
import { createEvent, formatTestDay, requestJson } from './scheduleSetup'
import {
  createCprAccolade,
  EMPTY_CHURCH,
  formatDayFromToday,
  listShiftPeople,
} from './staffingSetup'

const PROPOSE_TAPS = ['Schedule', 'Auto-fill open slots', 'Propose people']
const MAX_TAP_COUNT = 6

/** Creates 12 weekly events with 5 slots each. */
async function createEmptyQuarter(leader: Phone): Promise<void> {
  await createEvent(leader, {
    startsAt: `${formatDayFromToday(3)}T09:00:00`,
    endsAt: `${formatDayFromToday(3)}T10:15:00`,
    repeat: { frequency: 'weekly', until: formatDayFromToday(83) },
    shifts: [
      { roleName: 'Front doors', slotCount: 3 },
      { roleName: 'Parking lot', slotCount: 2 },
    ],
  })
}

/** Creates a Medical shift of `slotCount` slots, for which only Maria is qualified. */
async function createCprShift(admin: Phone, slotCount: number): Promise<string> {
  const requiredAccoladeIds = [await createCprAccolade(admin, ['Maria Bell'])]
  const shifts = [{ roleName: 'Medical', slotCount, requiredAccoladeIds }]
  return (await createEvent(admin, { shifts })).id
}

async function publishProposal(leader: Phone): Promise<void> {
  await leader.tap('Publish')
  await leader.expectText(/^Publish \d+ assignments?\?$/)
  await leader.tap('Publish')
}

async function countAlerts(phone: Phone): Promise<number> {
  return (await requestJson(phone, 'GET', '/home')).unreadAlertCount
}

test('a leader publishes an empty quarter in at most 6 taps', async ({ signInAs }) => {
  const leader = await signInAs('omar', EMPTY_CHURCH)
  await createEmptyQuarter(leader)
  const tapCounter = await leader.page.evaluateHandle(() => {
    const counter = { count: 0 }
    window.addEventListener('pointerdown', () => counter.count++, { capture: true })
    return counter
  })

  await leader.tap(...PROPOSE_TAPS)
  await publishProposal(leader)

  await leader.expectText('60 assignments published')
  expect((await tapCounter.jsonValue()).count).toBeLessThanOrEqual(MAX_TAP_COUNT)
  const events: EventSummaryRead[] = (await requestJson(leader, 'GET', '/events')).items
  expect(events.map(({ openCount }) => openCount)).toEqual(Array(12).fill(0))
})

test('publishing alerts each person once, and a second run adds nobody', async ({ signInAs }) => {
  const leader = await signInAs('omar', EMPTY_CHURCH)
  const member = await signInAs('maria')
  await createEmptyQuarter(leader)
  await leader.tap(...PROPOSE_TAPS, 'People')
  await leader.expectText('6 new shifts · 6 in all')
  expect(await countAlerts(member)).toBe(0)

  await publishProposal(leader)
  await leader.tap('Done', 'Auto-fill open slots', 'Propose people')

  await leader.expectText('Nothing to fill')
  expect(await countAlerts(member)).toBe(1)
})

test('an open slot shows its reason, and can be filled with an override', async ({ signInAs }) => {
  const admin = await signInAs('dana', EMPTY_CHURCH)
  const eventId = await createCprShift(admin, 2)
  await admin.tap(...PROPOSE_TAPS, /^Still open/)
  await admin.expectText(/^1 slot open\. Nobody else at this campus has the required accolades/)

  await admin.tap(/^Choose someone for Medical/)
  await admin.type('Search people', 'Jon')
  await admin.tap('Assign Jon Tate', 'Assign anyway')
  await admin.expectText('2 of 2 slots filled')
  await publishProposal(admin)

  await admin.expectText('2 assignments published')
  expect((await listShiftPeople(admin, eventId))[0].sort()).toEqual(['Jon Tate', 'Maria Bell'])
})

test('choosing a person who is proposed that day moves them', async ({ signInAs }) => {
  const admin = await signInAs('dana', EMPTY_CHURCH)
  const medicalEventId = await createCprShift(admin, 1)
  const { id } = await createEvent(admin, { shifts: [{ roleName: 'Lobby', slotCount: 1 }] })
  await admin.tap(...PROPOSE_TAPS, /, Lobby, /, 'Replace with someone else')
  await admin.type('Search people', 'Maria')
  await admin.expectText('Also on Medical at 9:00 AM')

  await admin.tap('Assign Maria Bell', 'Move here')
  await admin.expectText('1 of 2 slots filled')
  await publishProposal(admin)

  await admin.expectText('1 assignment published')
  expect(await listShiftPeople(admin, id)).toEqual([['Maria Bell']])
  expect(await listShiftPeople(admin, medicalEventId)).toEqual([[]])
})

test('publishing reports new away dates, which can be overridden', async ({ signInAs }) => {
  const admin = await signInAs('dana', EMPTY_CHURCH)
  const member = await signInAs('maria')
  const eventId = await createCprShift(admin, 1)
  await admin.tap(...PROPOSE_TAPS)
  await admin.expectText('1 of 1 slot filled')
  const awayDates = { id: randomUUID(), startsOn: formatTestDay(), endsOn: formatTestDay() }
  await requestJson(member, 'POST', '/me/unavailabilities', awayDates)

  await publishProposal(admin)
  await admin.expectText(/^Away /)
  expect(await listShiftPeople(admin, eventId)).toEqual([[]])
  await admin.tap(/^Assign anyway/)

  await admin.expectText('1 assignment published')
  expect(await listShiftPeople(admin, eventId)).toEqual([['Maria Bell']])
})

test('leaving an unpublished proposal asks first, and stores nothing', async ({ signInAs }) => {
  const leader = await signInAs('omar', EMPTY_CHURCH)
  const event = await createEvent(leader)
  await leader.tap(...PROPOSE_TAPS)
  await leader.expectText('2 of 2 slots filled')

  await leader.tap('Back', 'Keep reviewing')
  await leader.expectText('2 of 2 slots filled')
  await leader.tap('Back', 'Discard proposal')

  await expect(leader.findControl('Auto-fill open slots')).toBeVisible()
  expect(await listShiftPeople(leader, event.id)).toEqual([[]])
})
