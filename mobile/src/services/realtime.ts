import { AppState } from 'react-native'

import type { DataChanged } from '../api/generated/types.gen'
import type { AppServices } from './appServices'
import { probeServer, subscribeToReconnect } from './connectivity'
import { invalidateMatching, invalidateTopics } from './queryClient'

const REFUSED_RETRY_DELAY_MS = 5000

/** Keeps the socket connected and the queries current. Returns a function that disconnects. */
export function connectRealtime({ outbox, queryClient, session, socket }: AppServices): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  function handleConnect(): void {
    outbox.retryPending()
    // Whatever changed while the socket was not connected raised no event here.
    void session.refreshAccount()
    void invalidateMatching(queryClient, () => true)
  }

  function handleConnectionLoss(): void {
    probeServer()
    // socket.io-client reconnects by itself, except after the server refused or closed it.
    if (!socket.active) {
      void session.refreshAccount()
      clearTimeout(retryTimer)
      retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS)
    }
  }

  function connectNow(): void {
    if (!socket.connected) {
      // Disconnecting first cancels the wait of the library's backoff.
      socket.disconnect().connect()
    }
  }

  function handleDataChanged({ topics }: DataChanged): void {
    void invalidateTopics(queryClient, topics)
    if (topics.includes('account')) {
      void session.refreshAccount()
    }
  }

  function handleSessionChanged(): void {
    void session.refreshAccount()
  }

  socket.on('connect', handleConnect)
  socket.on('connect_error', handleConnectionLoss)
  socket.on('disconnect', handleConnectionLoss)
  socket.on('data:changed', handleDataChanged)
  socket.on('session:changed', handleSessionChanged)
  socket.connect()
  const stopReconnectListener = subscribeToReconnect(connectNow)
  const appStateListener = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      connectNow()
    }
  })

  return () => {
    clearTimeout(retryTimer)
    stopReconnectListener()
    appStateListener.remove()
    socket.off('connect', handleConnect)
    socket.off('connect_error', handleConnectionLoss)
    socket.off('disconnect', handleConnectionLoss)
    socket.off('data:changed', handleDataChanged)
    socket.off('session:changed', handleSessionChanged)
    socket.disconnect()
  }
}
