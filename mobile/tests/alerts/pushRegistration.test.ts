import type { FakeState } from '../../dev/fakes'
import { createFakeNotifications } from '../../dev/fakes/notifications'
import type { PushTokenUpdate } from '../../src/api/generated/types.gen'
import { watchPushRegistration } from '../../src/services/alerts/pushRegistration'
import { useConnectivityStore } from '../../src/stores/connectivityStore'
import { useNotificationStore } from '../../src/stores/notificationStore'
import { fakeServer, matchPath } from '../support/fakeServer'
import { launchServices, signIn } from '../support/services'

const PATH = matchPath('/me/push-token')

let changeToken: (pushToken: PushTokenUpdate) => void
let stopWatching: () => void

async function startWatching(state: FakeState = {}): Promise<void> {
  state.pushToken = 'first-token'
  stopWatching = watchPushRegistration({
    ...createFakeNotifications(state),
    subscribeToPushToken(listener) {
      changeToken = listener
      return () => {}
    },
  })
  await settlePromises()
}

function settlePromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0)
}

/** Each registered token in order, with `cleared` for a request that clears it. */
function listRequests(): string[] {
  return fakeServer.history
    .filter(({ url }) => PATH.test(url ?? ''))
    .map(({ method, data }) => (method === 'put' ? JSON.parse(data).token : 'cleared'))
}

beforeEach(async () => {
  await signIn(await launchServices())
  useNotificationStore.setState(useNotificationStore.getInitialState())
  fakeServer.onDelete(PATH).reply(204)
  jest.useFakeTimers()
})

afterEach(() => {
  stopWatching()
  jest.useRealTimers()
})

test('the token is registered at launch and when it changes', async () => {
  fakeServer.onPut(PATH).reply(204)
  await startWatching()

  changeToken({ token: 'second-token', platform: 'ios' })
  await settlePromises()

  expect(listRequests()).toEqual(['first-token', 'second-token'])
})

test('a token event with the registered token sends no request', async () => {
  fakeServer.onPut(PATH).reply(204)
  await startWatching()

  changeToken({ token: 'first-token', platform: 'ios' })
  await settlePromises()

  expect(listRequests()).toEqual(['first-token'])
})

test('without permission the token is taken from any previous user, then cleared', async () => {
  fakeServer.onPut(PATH).reply(204)

  await startWatching({ notificationPermission: 'blocked' })

  expect(listRequests()).toEqual(['first-token', 'cleared'])
})

test('granting the permission registers the token again', async () => {
  fakeServer.onPut(PATH).reply(204)
  const state = { notificationPermission: 'blocked' }
  await startWatching(state)

  state.notificationPermission = 'granted'
  useNotificationStore.setState({ permission: 'granted' })
  await settlePromises()

  expect(listRequests()).toEqual(['first-token', 'cleared', 'first-token'])
})

test('push_token_in_use is not a failure', async () => {
  fakeServer.onPut(PATH).reply(409, { code: 'push_token_in_use' })

  await startWatching()

  expect(useNotificationStore.getState().hasRegistrationFailed).toBe(false)
})

test('a failed registration is reported until a retry succeeds', async () => {
  fakeServer.onPut(PATH).replyOnce(503, { code: 'unavailable' }).onPut(PATH).replyOnce(204)
  await startWatching()
  expect(useNotificationStore.getState().hasRegistrationFailed).toBe(true)

  await jest.runOnlyPendingTimersAsync()

  expect(useNotificationStore.getState().hasRegistrationFailed).toBe(false)
})

test('a launch offline registers on reconnect', async () => {
  fakeServer.onPut(PATH).networkErrorOnce().onPut(PATH).replyOnce(204)
  useConnectivityStore.setState({ isOnline: false })
  await startWatching()

  useConnectivityStore.setState({ isOnline: true })
  await settlePromises()

  expect(listRequests()).toEqual(['first-token', 'first-token'])
})

test('no retry follows the end of the session', async () => {
  fakeServer.onPut(PATH).networkError()
  await startWatching()

  stopWatching()
  await jest.runOnlyPendingTimersAsync()

  expect(listRequests()).toEqual(['first-token'])
})
