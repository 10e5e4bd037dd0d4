import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { getErrorCode } from '../api/errors'
import { checkLiveness } from '../api/generated/sdk.gen'
import { httpClient } from '../api/httpClient'
import { useConnectivityStore } from '../stores/connectivityStore'

const PROBE_INTERVAL_MS = 3000
const PROBE_TIMEOUT_MS = 8000

/**
 * Goes offline when the network drops or a request gets no answer, and online at the server's next
 * answer. Returns a function that stops watching.
 */
export function watchConnectivity(): () => void {
  let probeTimer: ReturnType<typeof setInterval> | undefined

  function setOnline(isOnline: boolean): void {
    useConnectivityStore.setState({ isOnline })
    onlineManager.setOnline(isOnline)
    if (isOnline) {
      clearInterval(probeTimer)
      probeTimer = undefined
    } else {
      probeTimer ??= setInterval(probeServer, PROBE_INTERVAL_MS)
    }
  }

  const interceptorId = httpClient.interceptors.response.use(
    (response) => {
      setOnline(true)
      return response
    },
    (error: unknown) => {
      if (getErrorCode(error) === 'unreachable') {
        setOnline(false)
      }
      throw error
    },
  )

  // NetInfo's own reachability test would contact a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  const stopNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      setOnline(false)
    } else if (probeTimer) {
      probeServer()
    }
  })
  const appStateListener = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  )

  return () => {
    clearInterval(probeTimer)
    httpClient.interceptors.response.eject(interceptorId)
    stopNetworkListener()
    appStateListener.remove()
  }
}

/** The interceptor records the outcome. */
export function probeServer(): void {
  void checkLiveness({ timeout: PROBE_TIMEOUT_MS, throwOnError: false })
}

/** Calls `listener` each time the server becomes reachable again. */
export function subscribeToReconnect(listener: () => void): () => void {
  return useConnectivityStore.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) {
      listener()
    }
  })
}
