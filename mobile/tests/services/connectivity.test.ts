import { waitFor } from '@testing-library/react-native'

import { listCampuses } from '../../src/api/generated/sdk.gen'
import { watchConnectivity } from '../../src/services/connectivity'
import { useConnectivityStore } from '../../src/stores/connectivityStore'
import { fakeServer, matchPath } from '../support/fakeServer'
import { launchServices } from '../support/services'

let stopWatching: () => void

beforeEach(async () => {
  await launchServices()
  stopWatching = watchConnectivity()
})
afterEach(() => stopWatching())

test('a request that hangs puts the app offline', async () => {
  fakeServer.onGet().timeout()

  await listCampuses({ throwOnError: false })

  expect(useConnectivityStore.getState().isOnline).toBe(false)
})

test('a refusal leaves the app online', async () => {
  fakeServer.onGet().reply(403, { code: 'forbidden' })

  await listCampuses({ throwOnError: false })

  expect(useConnectivityStore.getState().isOnline).toBe(true)
})

test('the app goes online by itself when the server answers again', async () => {
  fakeServer.onGet(matchPath('/campuses')).networkError()
  fakeServer.onGet(matchPath('/health/live')).reply(204)

  await listCampuses({ throwOnError: false })

  await waitFor(() => expect(useConnectivityStore.getState().isOnline).toBe(true))
})
