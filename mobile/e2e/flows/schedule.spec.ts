import { randomUUID } from 'node:crypto'

import { format } from 'date-fns/format'
import { subMonths } from 'date-fns/subMonths'

import type { EventRead, EventSummaryRead } from '../../src/api/generated/types.gen'
import { expect, test } from '../support/fixtures'
import type { Phone } from '../support/Phone'
import {
  assignMember,
  createEvent,
  findIdByName,
  formatTestDay,
  requestJson,
} from './scheduleSetup'

const EMPTY_CHURCH = { withContent: false }
const THREE_SUNDAYS = { frequency: 'weekly', until: formatTestDay(14) } as const

async function openListedEvent(phone: Phone, index = 0): Promise<void> {
  await phone.tap('Schedule', 'List')
  await phone.page
    .getByRole('button', { name: /^Morning service/ })
    .nth(index)
    .click()
}

/** Waits for a save of the query cache that follows the response to `path`. */
async function waitUntilCached(phone: Phone, path: string): Promise<void> {
  await phone.page.waitForFunction(
    (suffix) => performance.getEntriesByType('resource').some(({ name }) => name.endsWith(suffix)),
    path,
  )
  await phone.tap('Schedule')
  // The saved cache is encrypted, so the test removes it, and loads a month to cause a new save.
  await phone.page.evaluate(() => localStorage.removeItem('cache:queries'))
  await phone.tap('Previous month')
  await phone.page.waitForFunction(() => 'cache:queries' in localStorage)
}

async function listEvents(phone: Phone): Promise<EventSummaryRead[]> {
  return (await requestJson(phone, 'GET', '/events')).items
}

test('a leader schedules a weekly shift, and the volunteer accepts it on Home', async ({
  signInAs,
}) => {
  const leader = await signInAs('omar', EMPTY_CHURCH)
  const member = await signInAs('maria')

  await leader.tap('Schedule', 'Add event')
  await leader.type('Title', 'Morning service')
  await leader.pickDateTime(/^Starts, date/, formatTestDay())
  await leader.pickDateTime(/^Starts, time/, '09:00')
  await leader.tap(/^Repeats/, /^Every Sunday/)
  await leader.pickDateTime(/^Repeat until/, formatTestDay(14))
  await leader.tap('Create event')
  await leader.expectText('9:00 – 10:30 AM')
  await leader.tap('Add shift')
  await leader.type('Role', 'Front doors')
  await leader.tap('Save')
  await leader.expectText('Add to which dates?')
  await leader.tap('Add shift', 'Assign Front doors', 'Assign Maria Bell')
  await leader.expectText('Not answered')

  await member.expectText(/^Sun 9:00 AM · /)
  await member.tap(/^Accept Front doors/)

  await leader.expectText('1 of 1 accepted')
  expect((await listEvents(leader)).map(({ openCount }) => openCount)).toEqual([0, 1, 1])
})

test('acceptance 5: a third member who accepts a full shift is refused', async ({ signInAs }) => {
  const leader = await signInAs('omar', EMPTY_CHURCH)
  const event = await createEvent(leader)
  const shiftId = event.shifts[0].id
  await assignMember(leader, shiftId, 'Maria Bell')
  for (const phone of [leader, await signInAs('jon')]) {
    await requestJson(phone, 'POST', `/shifts/${shiftId}/accept`)
  }
  const fullEvent: EventRead = await requestJson(leader, 'GET', `/events/${event.id}`)
  const member = await signInAs('maria')

  await member.tap(/^Accept Medical/)

  await member.expectText(/^Shift full/)
  expect(await requestJson(leader, 'GET', `/events/${event.id}`)).toEqual(fullEvent)
})

test('acceptance 6: an expired accolade warns, and a leader can override', async ({ signInAs }) => {
  const admin = await signInAs('dana', EMPTY_CHURCH)
  const accoladeId = randomUUID()
  await requestJson(admin, 'POST', '/accolades', { id: accoladeId, name: 'CPR', expiresMonths: 12 })
  const memberId = await findIdByName(admin, '/teammates', 'Maria Bell')
  await requestJson(admin, 'PUT', `/members/${memberId}/accolades/${accoladeId}`, {
    grantedOn: format(subMonths(new Date(), 13), 'yyyy-MM-dd'),
  })
  await createEvent(admin, {
    shifts: [{ roleName: 'Medical', slotCount: 1, requiredAccoladeIds: [accoladeId] }],
  })
  const leader = await signInAs('omar')
  await openListedEvent(leader)

  await leader.tap('Assign Medical')
  await leader.type('Search people', 'maria')
  await leader.tap('Assign Maria Bell')

  const dialog = leader.page.getByRole('dialog', { name: 'Assign Maria Bell anyway?' })
  await expect(dialog).toContainText('CPR expired')
  await leader.tap('Assign anyway')
  await leader.expectText('Not answered')
})

test('a member takes an open slot, then declines it', async ({ signInAs }) => {
  const leader = await signInAs('omar', EMPTY_CHURCH)
  await createEvent(leader)
  const member = await signInAs('maria')
  await openListedEvent(member)

  await member.tap('Take this slot: Medical')
  await member.expectText('1 of 2 accepted')
  await member.tap(/^Decline Medical/, 'Decline shift')

  await member.expectText('0 of 2 accepted')
  await member.expectText('Declined')
})

test('a series is edited from one date on, and one date is cancelled', async ({ signInAs }) => {
  const leader = await signInAs('omar', EMPTY_CHURCH)
  await createEvent(leader, { repeat: THREE_SUNDAYS })
  await openListedEvent(leader, 1)

  await leader.tap('Edit event')
  await leader.pickDateTime(/^Starts, time/, '10:30')
  await leader.tap('Save', /^This and following/, 'Save changes')
  await leader.expectText('Event saved')
  await leader.tap('Cancel event')
  await leader.expectText('Cancel which dates?')
  await leader.tap('Cancel event')
  await leader.expectText('Event cancelled')

  expect((await listEvents(leader)).map(({ startsAt }) => startsAt.slice(0, 16))).toEqual([
    `${formatTestDay()}T09:00`,
    `${formatTestDay(14)}T10:30`,
  ])
})

test('a rotation leaves a turn on away dates open, as its preview says', async ({ signInAs }) => {
  const leader = await signInAs('omar', EMPTY_CHURCH)
  await createEvent(leader, { repeat: THREE_SUNDAYS })
  await requestJson(await signInAs('maria'), 'POST', '/me/unavailabilities', {
    id: randomUUID(),
    startsOn: formatTestDay(7),
    endsOn: formatTestDay(7),
  })
  await openListedEvent(leader)

  await leader.tap('Options for Medical', /^Set up rotation/)
  await leader.tap('Add person', 'Maria Bell', 'Add person', 'Jon Tate', 'Move Jon Tate up')
  await leader.expectText('Left open')
  await leader.tap('Save rotation')
  await leader.expectText('Rotation: Jon, Maria')

  const names = (await listEvents(leader)).map(({ people }) => people.map(({ name }) => name))
  expect(names).toEqual([['Jon Tate'], [], ['Jon Tate']])
})

test('an own shift that was never opened is readable offline after a restart', async ({
  signInAs,
}) => {
  const leader = await signInAs('omar', EMPTY_CHURCH)
  const event = await createEvent(leader)
  await assignMember(leader, event.shifts[0].id, 'Maria Bell')
  const member = await signInAs('maria')
  await waitUntilCached(member, `/events/${event.id}`)

  await member.setConnected(false)
  await member.restart()
  await member.expectText(/You’re offline/)
  await member.tap(/Medical Respond Sun 9:00 AM/)

  await member.expectText('Maria Bell (you)')
  await expect(member.findControl(/^Accept Medical/)).toBeDisabled()
})
