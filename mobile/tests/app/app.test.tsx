import '../support/nativeStyles'

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Socket } from 'socket.io-client'

import { createFakeDeviceServices, type FakeState } from '../../dev/fakes'
import { App } from '../../src/App'
import { FakeChatServer } from '../chat/fakeChatServer'
import { buildAccount } from '../support/accounts'
import { API_URL, fakeServer, matchPath } from '../support/fakeServer'
import { NOW, serveMainScreens } from '../support/responses'
import { launchServices, signIn } from '../support/services'

const ACCOUNT = buildAccount('admin')
const EXPECTED_TEXT_BY_TAB = {
  Home: 'Charge the radios',
  Schedule: 'Morning service',
  Tasks: 'Fix the side door',
  Chat: 'Main Campus',
  More: 'Maria Bell',
}

afterEach(() => jest.useRealTimers())

test('a restored session opens every tab without a React error', async () => {
  const state: FakeState = {}
  await signIn(await launchServices(state), ACCOUNT)
  fakeServer.onGet(matchPath('/me')).reply(200, ACCOUNT)
  new FakeChatServer(1)
  serveMainScreens()
  // Any other request stays pending, because a failure would take the app offline.
  fakeServer.onAny().reply(() => new Promise(() => {}))
  jest.useFakeTimers({ now: new Date(NOW) })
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
