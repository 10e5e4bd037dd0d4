import { isAxiosError } from 'axios'
import { AppState } from 'react-native'

import { getErrorCode } from '../api/errors'
import { httpClient } from '../api/httpClient'
import { useSessionStore } from '../stores/sessionStore'
import { subscribeToReconnect } from './connectivity'
import type { SessionService } from './session'

/** Keeps the session in step with what responses reveal. Returns a function that stops it. */
export function watchSession(session: SessionService): () => void {
  const interceptorId = httpClient.interceptors.response.use(undefined, (error: unknown) => {
    if (wasSentWithCurrentToken(error)) {
      const code = getErrorCode(error)
      if (code === 'unauthenticated') {
        void session.expire()
      } else if (code === 'forbidden' || code === 'no_membership') {
        void session.refreshAccount()
      }
    }
    throw error
  })

  function synchronizeSession(): void {
    void session.revokeSignedOutToken()
    void session.refreshAccount()
  }
  synchronizeSession()
  const stopReconnectListener = subscribeToReconnect(synchronizeSession)
  // A user without a church has no socket to tell them that they were reactivated.
  const appStateListener = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      synchronizeSession()
    }
  })

  return () => {
    httpClient.interceptors.response.eject(interceptorId)
    stopReconnectListener()
    appStateListener.remove()
  }
}

function wasSentWithCurrentToken(error: unknown): boolean {
  const { token } = useSessionStore.getState()
  return isAxiosError(error) && error.config?.headers.Authorization === `Bearer ${token}`
}
