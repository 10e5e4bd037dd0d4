import { randomUUID } from 'node:crypto'

import { expect, test } from '../support/fixtures'
import { createEvent, requestJson } from './scheduleSetup'
import {
  createAcceptedShift,
  createCprAccolade,
  EMPTY_CHURCH,
  listShiftPeople,
} from './staffingSetup'

const ACCEPT_LABEL = 'I’ll cover it for Maria Bell'

test('a member asks for cover, and a teammate takes it from Home', async ({ signInAs }) => {
  const leader = await signInAs('omar', EMPTY_CHURCH)
  const requester = await signInAs('maria')
  const teammate = await signInAs('jon')
  const event = await createAcceptedShift(leader, requester)

  await requester.tap('Schedule', 'List', /^Morning service/, 'Ask for cover: Medical')
  await requester.type('Note (optional)', 'Home with a cold')
  await requester.tap('Ask my teammates')
  await teammate.expectText('“Home with a cold”')
  expect(await listShiftPeople(leader, event.id)).toEqual([['Maria Bell']])
  await teammate.tap(ACCEPT_LABEL)

  await requester.expectText('Jon Tate')
  await leader.expectText('Jon Tate is covering for Maria Bell')
  expect(await listShiftPeople(leader, event.id)).toEqual([['Jon Tate']])
})

test('two people who answer at once leave exactly one on the shift', async ({ signInAs }) => {
  const leader = await signInAs('omar', EMPTY_CHURCH)
  const requester = await signInAs('maria')
  const teammate = await signInAs('jon')
  const event = await createAcceptedShift(leader, requester)
  const request = { id: randomUUID(), shiftId: event.shifts[0].id }
  await requestJson(requester, 'POST', '/substitution-requests', request)
  // The leader's answer arrives while the teammate's is in transit.
  await teammate.page.route('**/accept', async (route) => {
    await requestJson(leader, 'POST', `/substitution-requests/${request.id}/accept`)
    await route.fallback()
  })

  await teammate.tap(ACCEPT_LABEL)

  await teammate.expectText('Someone else has already taken this shift.')
  expect(await listShiftPeople(leader, event.id)).toEqual([['Omar Reyes']])
})

test('a withdrawn request leaves the teammates’ Home', async ({ signInAs }) => {
  const leader = await signInAs('omar', EMPTY_CHURCH)
  const requester = await signInAs('maria')
  const event = await createAcceptedShift(leader, requester)
  const request = { id: randomUUID(), shiftId: event.shifts[0].id }
  await requestJson(requester, 'POST', '/substitution-requests', request)
  await leader.expectText('Maria Bell needs cover')

  await requester.tap('Withdraw request')
  await requester.expectText('Withdraw your request?')
  await requester.tap('Withdraw request')

  await leader.expectNoText('Maria Bell needs cover')
  expect(await listShiftPeople(leader, event.id)).toEqual([['Maria Bell']])
})

test('when nobody is qualified, the member and the leader both see it', async ({ signInAs }) => {
  const admin = await signInAs('dana', EMPTY_CHURCH)
  const requester = await signInAs('maria')
  const requiredAccoladeIds = [await createCprAccolade(admin, ['Maria Bell'])]
  const event = await createEvent(admin, {
    shifts: [{ roleName: 'Medical', slotCount: 1, requiredAccoladeIds }],
  })
  await requestJson(requester, 'POST', `/shifts/${event.shifts[0].id}/accept`)

  await requester.tap('Schedule', 'List', /^Morning service/, 'Ask for cover: Medical')
  await requester.tap('Ask my teammates')

  await requester.expectText(/^No teammate could be asked, so your leader was told/)
  await admin.tap('Schedule', 'List', /^Morning service/)
  await admin.expectText('Maria Bell needs cover')
})
