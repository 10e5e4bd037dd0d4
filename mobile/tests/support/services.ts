import { createFakeDeviceServices, type FakeState } from '../../dev/fakes'
import type { AccountRead } from '../../src/api/generated/types.gen'
import type { DeviceServices } from '../../src/device/DeviceServices'
import { type AppServices, createAppServices } from '../../src/services/appServices'
import { buildAccount } from './accounts'
import { API_URL, fakeServer, matchPath } from './fakeServer'

const createdServices: AppServices[] = []

afterEach(() => {
  for (const { outbox, queryClient } of createdServices.splice(0)) {
    outbox.unload()
    queryClient.clear()
  }
})

/** Starts the app's services. Starting again with the same `state` simulates a restart. */
export async function launchServices(
  state: FakeState = {},
  overrides: Partial<DeviceServices> = {},
): Promise<AppServices> {
  const services = createAppServices(API_URL, { ...createFakeDeviceServices(state), ...overrides })
  // Without garbage collection timers, Jest can exit.
  const defaults = services.queryClient.getDefaultOptions()
  services.queryClient.setDefaultOptions({
    mutations: { ...defaults.mutations, gcTime: Infinity },
    queries: { ...defaults.queries, retry: false, gcTime: Infinity },
  })
  createdServices.push(services)
  await services.session.restore()
  return services
}

export async function signIn(
  services: AppServices,
  account: AccountRead = buildAccount(),
): Promise<AppServices> {
  fakeServer.onGet(matchPath('/me')).replyOnce(200, account)
  await services.session.signIn(`token-of-${account.id}`)
  return services
}
