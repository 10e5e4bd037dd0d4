import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'

import type { FakeState } from '../../dev/fakes'
import { listCampuses } from '../../src/api/generated/sdk.gen'
import { watchSession } from '../../src/services/sessionMonitor'
import { useSessionStore } from '../../src/stores/sessionStore'
import { buildAccount } from '../support/accounts'
import { fakeServer, matchPath } from '../support/fakeServer'
import { launchServices, signIn } from '../support/services'

/** Signs in a leader who has cached data and unsent work on the phone. */
async function launchWithStoredData(state: FakeState = {}) {
  const services = await signIn(await launchServices(state), buildAccount('leader'))
  await services.storage.cache.write('schedule', 'cached')
  await services.storage.durable.write('draft', 'unsent')
  const readStoredData = async () => [
    await services.storage.cache.read('schedule'),
    await services.storage.durable.read('draft'),
  ]
  return { ...services, services, readStoredData }
}

function resetMemory(): void {
  useSessionStore.setState(useSessionStore.getInitialState())
}

test('the app opens offline, still signed in', async () => {
  const state = {}
  await launchWithStoredData(state)
  resetMemory()
  fakeServer.onAny().networkError()

  await launchServices(state)

  expect(useSessionStore.getState().account?.displayName).toBe('Maria Bell')
})

test('a token that outlived an uninstall is not used', async () => {
  const state: FakeState = {}
  await launchWithStoredData(state)
  resetMemory()
  await AsyncStorage.clear()

  const { device } = await launchServices(state)

  expect(await device.secureStore.getSecret('sessionToken')).toBeNull()
})

test('stored values are not readable without the key', async () => {
  await launchWithStoredData()

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())

  expect(JSON.stringify(entries)).not.toMatch(/unsent|Maria/)
})

test('signing out wipes the cache and unsent work', async () => {
  const { session, readStoredData } = await launchWithStoredData()

  await session.signOut()

  expect(await readStoredData()).toEqual([null, null])
})

test('a sign-out made offline reaches the server later', async () => {
  const { session } = await launchWithStoredData()
  fakeServer.onPost(matchPath('/auth/sign-out')).networkError()
  await session.signOut()
  await session.revokeSignedOutToken()
  fakeServer.reset()
  fakeServer.onPost(matchPath('/auth/sign-out')).reply(204)

  await session.revokeSignedOutToken()

  expect(fakeServer.history.post[0].headers?.Authorization).toBe('Bearer token-of-user-1')
})

test('a revoked token ends the session', async () => {
  const { session } = await launchWithStoredData()
  fakeServer.onGet().reply(401, { code: 'unauthenticated' })
  const stopWatching = watchSession(session)

  await listCampuses({ throwOnError: false })

  await waitFor(() =>
    expect(useSessionStore.getState()).toMatchObject({ token: null, wasExpired: true }),
  )
  stopWatching()
})

test('an expired session keeps unsent work for the same user', async () => {
  const { services, session, readStoredData } = await launchWithStoredData()
  await session.expire()

  await signIn(services, buildAccount('leader'))

  expect(await readStoredData()).toEqual([null, 'unsent'])
})

test('another user’s sign-in wipes unsent work', async () => {
  const { services, session, readStoredData } = await launchWithStoredData()
  await session.expire()

  await signIn(services, buildAccount('leader', 'user-2'))

  expect(await readStoredData()).toEqual([null, null])
})

test('deactivation wipes the cache and unsent work', async () => {
  const { session, readStoredData } = await launchWithStoredData()

  await session.applyAccount({ ...buildAccount(), membership: null, isDeactivated: true })

  expect(await readStoredData()).toEqual([null, null])
})

test('a role change wipes only the cache', async () => {
  const { session, readStoredData } = await launchWithStoredData()

  await session.applyAccount(buildAccount('member'))

  expect(await readStoredData()).toEqual([null, 'unsent'])
})
