import { focusManager } from '@tanstack/react-query'
import { fireEvent, screen } from '@testing-library/react-native'
import { AppState, Vibration } from 'react-native'

import type { EmergencyRead } from '../../src/api/generated/types.gen'
import { fakeServer, matchPath } from '../support/fakeServer'
import {
  advanceTime,
  buildEmergency,
  buildRecipient,
  emitChange,
  renderEmergencyApp,
} from './support'

const RESPOND = { name: 'I’m responding' }

function buildResolved(): EmergencyRead {
  const endedAt = new Date().toISOString()
  return buildEmergency({ revision: 3, status: 'resolved', endedAt, canRespond: false })
}

async function goBack(): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: 'Back' }))
  await advanceTime()
}

function simulateForeground(): void {
  focusManager.setFocused(false)
  focusManager.setFocused(true)
}

beforeEach(() => {
  jest.useFakeTimers()
  AppState.currentState = 'active'
})
afterEach(() => jest.useRealTimers())

test('an incoming emergency takes the screen and vibrates', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear()
  const services = await renderEmergencyApp()

  await emitChange(services, buildEmergency())

  expect(screen.getByRole('button', RESPOND)).toBeOnTheScreen()
  expect(vibrate).toHaveBeenCalledTimes(1)
})

test('an emergency whose push was lost shows at launch', async () => {
  await renderEmergencyApp({ active: [buildEmergency()] })

  expect(screen.getByRole('button', RESPOND)).toBeOnTheScreen()
})

test('an emergency whose push was lost shows on return to the foreground', async () => {
  const active: EmergencyRead[] = []
  await renderEmergencyApp({ active })
  active.push(buildEmergency())

  simulateForeground()
  await advanceTime()

  expect(screen.getByRole('button', RESPOND)).toBeOnTheScreen()
})

test.each([
  ['active', 1],
  ['background', 0],
] as const)('in app state %s, the seen request count is %d', async (appState, expectedCount) => {
  AppState.currentState = appState
  const services = await renderEmergencyApp()

  await emitChange(services, buildEmergency())

  expect(fakeServer.history.put).toHaveLength(expectedCount)
})

test('a change does not reopen an emergency that the member left', async () => {
  const services = await renderEmergencyApp({ active: [buildEmergency()] })
  await goBack()

  await emitChange(services, buildEmergency({ revision: 2 }))

  expect(screen.queryByRole('button', RESPOND)).toBeNull()
})

test('an escalation reopens the emergency for a member who holds their post', async () => {
  const recipients = [buildRecipient({ response: 'acknowledged' })]
  const services = await renderEmergencyApp({ active: [buildEmergency({ recipients })] })
  const escalatedAt = new Date().toISOString()

  await emitChange(services, buildEmergency({ revision: 2, recipients, escalatedAt }))

  expect(screen.getByText(/the whole campus and all leaders were alerted/)).toBeOnTheScreen()
})

test('an older revision does not undo the all-clear', async () => {
  const services = await renderEmergencyApp({ active: [buildEmergency()] })
  await emitChange(services, buildResolved())

  await emitChange(services, buildEmergency({ revision: 2 }))

  expect(screen.getByRole('heading', { name: 'All clear: Medical' })).toBeOnTheScreen()
})

test('a slow list response does not drop an emergency that arrived meanwhile', async () => {
  const services = await renderEmergencyApp()
  const emergency = buildEmergency({ recipients: [buildRecipient({ response: 'responding' })] })
  const responses = [[], [emergency]]
  fakeServer.onGet(matchPath('/emergencies/active')).reply(() => {
    const response = [200, responses.shift()]
    return new Promise((resolve) => setTimeout(resolve, 1000, response))
  })
  simulateForeground()
  await advanceTime()

  await emitChange(services, emergency)
  await advanceTime(2000)

  expect(screen.getByText('Help needed: Medical')).toBeOnTheScreen()
})

test('the all-clear is announced to a member who left the emergency', async () => {
  const services = await renderEmergencyApp({ active: [buildEmergency()] })
  await goBack()

  await emitChange(services, buildResolved())

  expect(screen.getByText('All clear: Medical')).toBeOnTheScreen()
})

test('a drill does not cover a real emergency', async () => {
  const services = await renderEmergencyApp({ active: [buildEmergency()] })

  await emitChange(services, buildEmergency({ id: 'drill-1', type: 'fire', isDrill: true }))

  expect(screen.getByRole('heading', { name: 'Medical' })).toBeOnTheScreen()
  expect(screen.getByText('Drill · Help needed: Fire')).toBeOnTheScreen()
})

test.each([
  ['responding', 1],
  ['acknowledged', 0],
] as const)('a recipient who is %s shows %d accolade badge', async (response, expectedCount) => {
  const person = { id: 'membership-of-priya', name: 'Priya Nair', photoUrl: null }
  const recipients = [buildRecipient({ person, response, accoladeNames: ['CPR'] })]

  await renderEmergencyApp({ active: [buildEmergency({ recipients })] })

  expect(screen.queryAllByText('CPR')).toHaveLength(expectedCount)
})

test('a long list of recipients grows by a page at each tap', async () => {
  const recipients = Array.from({ length: 60 }, (_value, index) =>
    buildRecipient({ person: { id: `member-${index}`, name: `Person ${index}`, photoUrl: null } }),
  )
  const services = await renderEmergencyApp({ active: [buildEmergency()] })
  await emitChange(services, buildEmergency({ revision: 2, recipients }))

  fireEvent.press(screen.getByRole('button', { name: 'Show 50 more' }))

  expect(screen.getAllByText(/^Person /)).toHaveLength(54)
  expect(screen.getByRole('button', { name: 'Show 6 more' })).toBeOnTheScreen()
})
