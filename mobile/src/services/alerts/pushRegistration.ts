import { getErrorCode } from '../../api/errors'
import { clearPushToken, registerPushToken } from '../../api/generated/sdk.gen'
import type { PushTokenUpdate } from '../../api/generated/types.gen'
import type { Notifications } from '../../device/notifications'
import { useNotificationStore } from '../../stores/notificationStore'
import { subscribeToReconnect } from '../connectivity'

const RETRY_DELAY_MS = 30_000

/** The app's side of `PushGateway`. */
async function registerToken(pushToken: PushTokenUpdate, signal: AbortSignal): Promise<void> {
  try {
    await registerPushToken({ body: pushToken, signal })
  } catch (error) {
    // A newer session on this phone holds the token, and should keep it.
    if (getErrorCode(error) !== 'push_token_in_use') {
      throw error
    }
  }
}

/** Keeps the session's push token current on the server. Returns a function that stops it. */
export function watchPushRegistration(notifications: Notifications): () => void {
  const controller = new AbortController()
  const { signal } = controller
  let pushToken: PushTokenUpdate | undefined
  let registered: { token: string; isPermitted: boolean } | undefined
  let lastAttempt = Promise.resolve()
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  async function synchronizeToken(): Promise<void> {
    const currentToken = (pushToken ??= await notifications.getPushToken())
    const isPermitted = (await notifications.getPermission()) === 'granted'
    if (registered?.token === currentToken.token && registered.isPermitted === isPermitted) {
      return
    }
    registered = undefined
    // Registering takes the token from a previous user's session, so it happens without
    // permission too. Clearing it then tells leaders that alerts cannot reach this phone.
    await registerToken(currentToken, signal)
    if (!isPermitted) {
      await clearPushToken({ signal })
    }
    registered = { token: currentToken.token, isPermitted }
  }

  function handleFailure(): void {
    if (!signal.aborted) {
      useNotificationStore.setState({ hasRegistrationFailed: true })
      clearTimeout(retryTimer)
      retryTimer = setTimeout(queueAttempt, RETRY_DELAY_MS)
    }
  }

  // One at a time, so that an earlier clear cannot undo a later registration.
  function queueAttempt(): void {
    lastAttempt = lastAttempt
      .then(synchronizeToken)
      .then(() => useNotificationStore.setState({ hasRegistrationFailed: false }), handleFailure)
  }

  const stopFunctions = [
    notifications.subscribeToPushToken((newToken) => {
      pushToken = newToken
      queueAttempt()
    }),
    useNotificationStore.subscribe((state, previous) => {
      if (state.permission !== previous.permission) {
        queueAttempt()
      }
    }),
    subscribeToReconnect(queueAttempt),
  ]
  queueAttempt()

  return () => {
    controller.abort()
    clearTimeout(retryTimer)
    stopFunctions.forEach((stop) => stop())
  }
}
