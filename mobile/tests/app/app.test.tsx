import '../support/nativeStyles'

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Socket } from 'socket.io-client'

import { createFakeDeviceServices, type FakeState } from '../../dev/fakes'
import type { ChannelRead, HomeRead } from '../../src/api/generated/types.gen'
import { App } from '../../src/App'
import { buildSummary } from '../schedule/factories'
import { buildAccount } from '../support/accounts'
import { API_URL, fakeServer, matchPath } from '../support/fakeServer'
import { launchServices, signIn } from '../support/services'
import { buildColumns, buildTask } from '../tasks/factories'

const ACCOUNT = buildAccount('admin')
const EVENT = buildSummary({ title: 'Morning service' })
const HOME: HomeRead = {
  currentDuty: null,
  nextShifts: [],
  substitutionRequests: { own: [], available: [], others: [] },
  openTasks: [buildTask('task-1', { title: 'Charge the radios' })],
  unreadChannels: [],
  announcements: [],
  alerts: [],
  unreadAlertCount: 0,
  setupProgress: null,
}
const CHANNEL: ChannelRead = {
  id: 'channel-1',
  kind: 'custom',
  name: 'Parking team',
  otherMember: null,
  lastMessage: null,
  lastSequence: 0,
  lastRevision: 0,
  lastReadSequence: 0,
  unreadCount: 0,
  isMuted: false,
  canSend: true,
  canManage: true,
  canLeave: true,
  canRemoveMessages: true,
}
const RESPONSES_BY_PATH = {
  '/me': ACCOUNT,
  '/home': HOME,
  '/campuses': [],
  '/channels': [CHANNEL],
  '/emergencies/active': [],
  '/events/calendar': [EVENT],
  '/tasks/board': { columns: buildColumns([buildTask('task-2', { title: 'Fix the side door' })]) },
}
const EXPECTED_TEXT_BY_TAB = {
  Home: 'Charge the radios',
  Schedule: 'Morning service',
  Tasks: 'Fix the side door',
  Chat: 'Parking team',
  More: 'Maria Bell',
}

afterEach(() => jest.useRealTimers())

test('a restored session opens every tab without a React error', async () => {
  const state: FakeState = {}
  await signIn(await launchServices(state), ACCOUNT)
  for (const [path, body] of Object.entries(RESPONSES_BY_PATH)) {
    fakeServer.onGet(matchPath(path)).reply(200, body)
  }
  // Any other request stays pending, because a failure would take the app offline.
  fakeServer.onAny().reply(() => new Promise(() => {}))
  jest.useFakeTimers({ now: new Date(EVENT.startsAt) })
  jest.spyOn(Socket.prototype, 'connect').mockReturnThis()
  const logError = jest.spyOn(console, 'error')
  const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(1000))

  render(<App apiUrl={API_URL} deviceServices={createFakeDeviceServices(state)} />)
  await advanceTimers()

  for (const [name, expectedText] of Object.entries(EXPECTED_TEXT_BY_TAB)) {
    fireEvent.press(screen.getByRole('tab', { name }))
    await advanceTimers()
    await advanceTimers()
    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  }
  expect(logError).not.toHaveBeenCalled()
})
