import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'

import type { FakeState } from '../../dev/fakes'
import { listCampuses } from '../../src/api/generated/sdk.gen'
import type { AccountRead } from '../../src/api/generated/types.gen'
import type { SessionService } from '../../src/services/session'
import { watchSession } from '../../src/services/sessionMonitor'
import { requestConfirmation } from '../../src/stores/confirmationStore'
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

/** Holds the next reply to `GET /me`. Returns a function that sends it. */
function delayAccountReply(account: AccountRead): () => void {
  let release = () => {}
  const delay = new Promise<void>((resolve) => (release = resolve))
  fakeServer.onGet(matchPath('/me')).replyOnce(() => delay.then(() => [200, account]))
  return release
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

test.each<[string, (session: SessionService) => Promise<void>]>([
  ['a sign-out', (session) => session.signOut()],
  ['a role change', (session) => session.applyAccount(buildAccount('member'))],
  [
    'a sharing change',
    (session) => {
      const account = buildAccount('leader')
      account.membership!.church.shareReportsTeamWide = true
      return session.applyAccount(account)
    },
  ],
])('%s removes the queries of closed screens from memory', async (_name, changeAccess) => {
  const { queryClient, session } = await launchWithStoredData()
  queryClient.setQueryData(['report'], 'cached')

  await changeAccess(session)

  expect(queryClient.getQueryCache().getAll()).toEqual([])
})

test('an account that is being stored does not undo an expiry', async () => {
  const { session } = await launchWithStoredData()

  await Promise.all([session.applyAccount(buildAccount('member')), session.expire()])

  expect(useSessionStore.getState().account).toBeNull()
})

test('a response for the previous user does not replace the signed-in one', async () => {
  const { services, session } = await launchWithStoredData()
  await session.signOut()
  await signIn(services, buildAccount('member', 'user-2'))

  await session.applyAccount(buildAccount('leader'))

  expect(useSessionStore.getState().account?.id).toBe('user-2')
})

test('a slow refresh does not undo joining a church', async () => {
  const accountWithoutChurch = { ...buildAccount(), membership: null }
  const { session } = await signIn(await launchServices(), accountWithoutChurch)
  const sendReply = delayAccountReply(accountWithoutChurch)
  const refresh = session.refreshAccount()
  await session.applyAccount(buildAccount())

  sendReply()
  await refresh

  expect(useSessionStore.getState().account?.membership).not.toBeNull()
})

test('a write that follows the sign-out is not stored', async () => {
  const { session, storage, readStoredData } = await launchWithStoredData()
  await session.signOut()

  await storage.cache.write('schedule', 'late')
  await storage.durable.write('draft', 'late')

  expect(await readStoredData()).toEqual([null, null])
})

test('of the writes that follow an expiry, only unsent work is stored', async () => {
  const { session, storage, readStoredData } = await launchWithStoredData()
  await session.expire()

  await storage.cache.write('schedule', 'late')
  await storage.durable.write('draft', 'late')

  expect(await readStoredData()).toEqual([null, 'late'])
})

test('the next sign-in can store data again', async () => {
  const { services, session, storage, readStoredData } = await launchWithStoredData()
  await session.signOut()
  await signIn(services)

  await storage.cache.write('schedule', 'new')
  await storage.durable.write('draft', 'new')

  expect(await readStoredData()).toEqual(['new', 'new'])
})

test('a storage read error during a refresh does not wipe unsent work', async () => {
  const { session, storage, readStoredData } = await launchWithStoredData()
  const read = jest.spyOn(storage.durable, 'read').mockRejectedValue(new Error('SQLITE_BUSY'))

  await session.applyAccount(buildAccount('leader'))

  read.mockRestore()
  expect(await readStoredData()).toEqual(['cached', 'unsent'])
})

test('an expiry cancels an open confirmation', async () => {
  const { session } = await launchWithStoredData()
  const answer = requestConfirmation({ title: 'Archive?', message: '', confirmLabel: 'Archive' })

  await session.expire()

  expect(await answer).toBe(false)
})
