import type { QueryClient } from '@tanstack/react-query'

import { configureHttpClient } from '../api/httpClient'
import { type ApiSocket, createSocket } from '../api/socket'
import type { DeviceServices } from '../device/DeviceServices'
import { subscribeToReconnect, watchConnectivity } from './connectivity'
import { createEncryptedStorage, type EncryptedStorage } from './encryptedStorage'
import { OUTBOX_OPERATIONS } from './outbox/operations'
import { Outbox } from './outbox/Outbox'
import { createQueryClient } from './queryClient'
import { startSavingQueries } from './queryPersistence'
import { SessionService } from './session'
import { watchSession } from './sessionMonitor'

export interface AppServices {
  device: DeviceServices
  outbox: Outbox
  queryClient: QueryClient
  session: SessionService
  socket: ApiSocket
  storage: EncryptedStorage
}

export function createAppServices(apiUrl: string, device: DeviceServices): AppServices {
  configureHttpClient(apiUrl)
  const queryClient = createQueryClient()
  const storage = createEncryptedStorage(device)
  const outbox = new Outbox(storage.durable, OUTBOX_OPERATIONS, () => services)
  const session = new SessionService({ device, outbox, queryClient, storage })
  const socket = createSocket(apiUrl)
  const services: AppServices = { device, outbox, queryClient, session, socket, storage }
  return services
}

/** Starts the background work that follows a restored session. Returns a function that stops it. */
export function startAppServices(services: AppServices): () => void {
  const { device, outbox, queryClient, session, storage } = services
  const stopFunctions = [
    watchConnectivity(),
    watchSession(session),
    subscribeToReconnect(() => outbox.retryPending()),
    startSavingQueries(queryClient, storage.cache, device.crashReporter.reportError),
  ]
  outbox.retryPending()
  return () => stopFunctions.forEach((stop) => stop())
}
