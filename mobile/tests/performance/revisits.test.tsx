import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { act, render, screen } from '@testing-library/react-native'

import { AppProviders } from '../../src/AppProviders'
import { MainStack } from '../../src/navigation/MainStack'
import type { AppServices } from '../../src/services/appServices'
import { createQueryClient } from '../../src/services/queryClient'
import { CHANNEL_ID, FakeChatServer } from '../chat/fakeChatServer'
import { buildAccount } from '../support/accounts'
import { fakeServer } from '../support/fakeServer'
import { NOW, serveMainScreens } from '../support/responses'
import { launchServices, signIn } from '../support/services'

const MAX_REQUEST_COUNT = 2
// Longer than the queries' `staleTime`, and than TanStack Query's default `gcTime`.
const ABSENCE_MS = 6 * 60_000
const ACCOUNT = buildAccount('admin')

const navigation = createNavigationContainerRef<Record<string, object | undefined>>()

function advanceTimers(durationMs = 1000): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

async function launchApp(): Promise<AppServices> {
  const services = await signIn(await launchServices(), ACCOUNT)
  jest.useFakeTimers({ now: new Date(NOW) })
  // `launchServices` turns garbage collection off.
  services.queryClient.setDefaultOptions(createQueryClient().getDefaultOptions())
  jest.spyOn(services.socket, 'connect').mockReturnThis()
  jest.spyOn(services.socket, 'disconnect').mockReturnThis()
  new FakeChatServer(1).connect(services)
  serveMainScreens()
  render(
    <AppProviders services={services}>
      <NavigationContainer ref={navigation}>
        <MainStack membership={ACCOUNT.membership!} />
      </NavigationContainer>
    </AppProviders>,
  )
  await advanceTimers()
  return services
}

afterEach(() => jest.useRealTimers())

test.each([
  ['MainTabs', { screen: 'Home' }, 'Charge the radios'],
  ['MainTabs', { screen: 'Schedule' }, 'Morning service'],
  ['MainTabs', { screen: 'Tasks' }, 'Fix the side door'],
  ['MainTabs', { screen: 'Chat' }, 'Main Campus'],
  ['MainTabs', { screen: 'More' }, 'Maria Bell'],
  ['Account', {}, 'maria@example.org'],
  ['Incidents', {}, 'Fall on the steps'],
  ['Resources', {}, 'Procedures'],
  ['Availability', {}, /away/i],
  ['Members', {}, 'Volunteer 1'],
  ['OperationsSummary', {}, /ready|scheduled/i],
  ['Preferences', {}, 'Tasks'],
  ['Event', { eventId: 'event-1' }, 'Medical'],
  ['Conversation', { channelId: CHANNEL_ID }, /Message 1/],
  ['Task', { taskId: 'task-1' }, 'Fix the side door'],
  ['Incident', { incidentId: 'report-1' }, 'A visitor slipped.'],
  ['Member', { memberId: 'member-1' }, 'Volunteer 1'],
  ['Resource', { resourceId: 'resource-1' }, 'Use the north doors.'],
])('%s %j reopens from the cache with at most 2 requests', async (name, params, expectedText) => {
  const { socket } = await launchApp()
  act(() => navigation.navigate(name, params))
  await advanceTimers()
  await advanceTimers()
  act(() => (name === 'MainTabs' ? navigation.navigate('Account') : navigation.goBack()))
  await advanceTimers(ABSENCE_MS)
  fakeServer.resetHistory()
  const sendSocketRequest = jest.mocked(socket.timeout).mockClear()

  // No response can arrive during a synchronous `act`.
  act(() => navigation.navigate(name, params, { pop: true }))

  expect(screen.queryAllByLabelText('Loading').length).toBe(0)
  expect(
    screen.queryAllByText(expectedText)[0] ?? screen.getByLabelText(expectedText),
  ).toBeOnTheScreen()
  await advanceTimers()
  await advanceTimers()
  const requestCount = fakeServer.history.length + sendSocketRequest.mock.calls.length
  expect(requestCount).toBeLessThanOrEqual(MAX_REQUEST_COUNT)
})
