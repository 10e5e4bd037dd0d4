import { onlineManager } from '@tanstack/react-query'
import { act, fireEvent, screen } from '@testing-library/react-native'

import type { EmergencyRead } from '../../src/api/generated/types.gen'
import { CONFIRMATION_TIMEOUT_MS } from '../../src/hooks/emergencies/useRaiseEmergency'
import { HOLD_DURATION_MS } from '../../src/screens/emergencies/HoldButton'
import type { AppServices } from '../../src/services/appServices'
import { useConnectivityStore } from '../../src/stores/connectivityStore'
import { buildAccount } from '../support/accounts'
import { fakeServer, matchPath } from '../support/fakeServer'
import {
  advanceTime,
  buildEmergency,
  buildRecipient,
  CAMPUS,
  emitChange,
  JON,
  MARIA,
  renderEmergencyApp,
} from './support'

const UNCONFIRMED = 'Not confirmed. Use your radio or call 911'
const UNSEEN = 'Nobody has seen this yet. Use your radio or call 911'
const SENT = 'Sent. Waiting for someone to respond.'

function listSentBodies(): { id: string; location: string }[] {
  return fakeServer.history.post.map(({ data }) => JSON.parse(data))
}

function buildOwnEmergency(overrides: Partial<EmergencyRead> = {}): EmergencyRead {
  return buildEmergency({
    id: listSentBodies()[0].id,
    raisedBy: MARIA,
    recipients: [buildRecipient({ person: JON })],
    canRespond: false,
    canEnd: true,
    ...overrides,
  })
}

function acceptEmergencies(overrides: Partial<EmergencyRead> = {}): void {
  fakeServer.onPost(matchPath('/emergencies')).reply(() => [201, buildOwnEmergency(overrides)])
}

function stallEmergencies(): void {
  fakeServer.onPost(matchPath('/emergencies')).reply(() => new Promise(() => {}))
}

function setOnline(isOnline: boolean): void {
  act(() => {
    useConnectivityStore.setState({ isOnline })
    onlineManager.setOnline(isOnline)
  })
}

async function openForm(): Promise<AppServices> {
  const services = await renderEmergencyApp()
  fireEvent.press(screen.getByRole('button', { name: 'Get help' }))
  await advanceTime()
  fireEvent.press(screen.getByRole('radio', { name: 'Medical' }))
  return services
}

async function holdToSend(): Promise<void> {
  fireEvent(screen.getByRole('button', { name: 'Hold to send' }), 'pressIn')
  await advanceTime(HOLD_DURATION_MS)
  await advanceTime()
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('a full hold sends the type, the location and the campus', async () => {
  acceptEmergencies()
  await openForm()
  fireEvent.changeText(screen.getByLabelText('Where? (optional)'), ' Lobby\tsteps ')

  await holdToSend()

  expect(listSentBodies()).toMatchObject([
    { type: 'medical', location: 'Lobby steps', campusId: CAMPUS.id, isDrill: false },
  ])
  expect(screen.getByText(SENT)).toBeOnTheScreen()
})

test('a hold that is released early sends nothing', async () => {
  await openForm()
  const button = screen.getByRole('button', { name: 'Hold to send' })

  fireEvent(button, 'pressIn')
  await advanceTime(HOLD_DURATION_MS / 2)
  fireEvent(button, 'pressOut')
  await advanceTime(HOLD_DURATION_MS)

  expect(listSentBodies()).toEqual([])
})

test.each([
  ['TalkBack', 'accessibilityAction'],
  ['VoiceOver', 'accessibilityTap'],
])('%s sends through a confirmation', async (_screenReader, eventName) => {
  acceptEmergencies()
  await openForm()

  fireEvent(screen.getByRole('button', { name: 'Hold to send' }), eventName)
  fireEvent.press(screen.getByRole('button', { name: 'Send alert' }))
  await advanceTime()

  expect(listSentBodies()).toHaveLength(1)
})

test('an app that is marked offline still attempts the send', async () => {
  acceptEmergencies()
  await openForm()
  setOnline(false)

  await holdToSend()

  expect(screen.getByText(SENT)).toBeOnTheScreen()
})

test('a send without a response is unconfirmed after the timeout', async () => {
  stallEmergencies()
  await openForm()
  await holdToSend()
  expect(screen.queryByText(UNCONFIRMED)).toBeNull()

  await advanceTime(CONFIRMATION_TIMEOUT_MS)

  expect(screen.getByText(UNCONFIRMED)).toBeOnTheScreen()
})

test('Retry repeats the request under the same id', async () => {
  fakeServer.onPost(matchPath('/emergencies')).networkError()
  await openForm()
  await holdToSend()

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }))
  await advanceTime()

  const [first, second] = listSentBodies()
  expect(second).toEqual(first)
})

test('a failed send is not repeated when the connection returns', async () => {
  fakeServer.onPost(matchPath('/emergencies')).networkError()
  const { outbox } = await openForm()
  setOnline(false)
  await holdToSend()

  setOnline(true)
  outbox.retryPending()
  await advanceTime(60_000)

  expect(listSentBodies()).toHaveLength(1)
  expect(screen.getByText(UNCONFIRMED)).toBeOnTheScreen()
})

test('leaving the screen aborts a request that is still in flight', async () => {
  stallEmergencies()
  await openForm()
  await holdToSend()

  fireEvent.press(screen.getByRole('button', { name: 'Back' }))
  await advanceTime()

  expect(fakeServer.history.post[0].signal?.aborted).toBe(true)
})

test('a socket event confirms a send whose response was lost', async () => {
  stallEmergencies()
  const services = await openForm()
  await holdToSend()

  await emitChange(services, buildOwnEmergency())

  expect(screen.getByText(SENT)).toBeOnTheScreen()
})

test('a refusal gives its reason with the radio advice', async () => {
  fakeServer.onPost(matchPath('/emergencies')).reply(409, { code: 'emergency_alerts_off' })
  await openForm()

  await holdToSend()

  expect(screen.getByText(UNCONFIRMED)).toBeOnTheScreen()
  expect(screen.getByText('Your church has turned emergency alerts off.')).toBeOnTheScreen()
})

test.each([
  ['is correct', 0],
  ['is ten minutes slow', 600_000],
])('the radio advice follows 15 unseen seconds when the clock %s', async (_name, skewMs) => {
  acceptEmergencies({ raisedAt: new Date(Date.now() + HOLD_DURATION_MS + skewMs).toISOString() })
  await openForm()
  await holdToSend()
  await advanceTime(13_000)
  expect(screen.queryByText(UNSEEN)).toBeNull()

  await advanceTime(2000)

  expect(screen.getByText(UNSEEN)).toBeOnTheScreen()
})

test('an emergency without recipients gives the radio advice at once', async () => {
  acceptEmergencies({ recipients: [] })
  await openForm()

  await holdToSend()

  expect(screen.getByText(/nobody to alert. Use your radio or call 911/)).toBeOnTheScreen()
})

test('an incoming emergency does not cover the form', async () => {
  const services = await openForm()

  await emitChange(services, buildEmergency({ type: 'fire' }))

  expect(screen.getByRole('button', { name: 'Hold to send' })).toBeOnTheScreen()
  expect(screen.getByText('Help needed: Fire')).toBeOnTheScreen()
})

test('Get help is not offered without a push relay', async () => {
  await renderEmergencyApp({ account: { ...buildAccount(), isPushAvailable: false } })

  expect(screen.queryByRole('button', { name: 'Get help' })).toBeNull()
})

test('Get help is not offered while the church has emergency alerts off', async () => {
  const account = buildAccount()
  account.membership!.church.alertKinds = ['incident']

  await renderEmergencyApp({ account })

  expect(screen.queryByRole('button', { name: 'Get help' })).toBeNull()
})
