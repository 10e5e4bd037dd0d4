import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native'
import { t } from 'i18next'
import { createContext, use, useCallback, useEffect, useRef, useState } from 'react'
import { AppState, Platform } from 'react-native'

import type { UnlockResult } from '../../device/biometrics'
import { answerConfirmation } from '../../stores/confirmationStore'
import { useConnectivityStore, useIsOnline } from '../../stores/connectivityStore'
import { useAppServices } from '../useAppServices'
import { WATCHLIST_QUERIES } from './subjects'
import { useAppVisibility } from './useAppVisibility'

export type LockStatus = UnlockResult | 'locked' | 'prompting'

export interface WatchlistLock {
  status: LockStatus
  /** Watchlist content may be mounted only while this is true. */
  isRevealed: boolean
  /** An opaque cover must be drawn while this is true. */
  isCovered: boolean
  requestUnlock: () => Promise<void>
}

export const WatchlistLockContext = createContext<WatchlistLock | null>(null)

export function useWatchlistLock(): WatchlistLock {
  const lock = use(WatchlistLockContext)
  if (!lock) {
    throw new Error('useWatchlistLock must be called inside WatchlistStack.')
  }
  return lock
}

/** Prompts when the calling screen gains focus. Locks when it loses focus or the app is left. */
export function useLockState(): WatchlistLock {
  const { device, queryClient } = useAppServices()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const isOnline = useIsOnline()
  const { isAppActive, hasWindowFocus } = useAppVisibility()
  const [status, setStatus] = useState<LockStatus>('locked')
  const hasEnteredBackgroundRef = useRef(false)

  const requestUnlock = useCallback(async () => {
    setStatus('prompting')
    hasEnteredBackgroundRef.current = false
    const result = await device.biometrics
      .requestUnlock(t('watchlist.lock.prompt'))
      .catch(() => 'refused' as const)
    // Android's passcode screen is another activity, so there the prompt causes `background` too.
    const hasLeftApp = hasEnteredBackgroundRef.current && Platform.OS === 'ios'
    setStatus(navigation.isFocused() && !hasLeftApp ? result : 'locked')
  }, [device, navigation])

  useFocusEffect(
    useCallback(() => {
      if (useConnectivityStore.getState().isOnline) {
        void requestUnlock()
      }
      return () => setStatus('locked')
    }, [requestUnlock]),
  )

  useEffect(() => {
    // Not on `inactive`, which the Face ID prompt itself causes.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        hasEnteredBackgroundRef.current = true
        setStatus('locked')
      }
    })
    return () => subscription.remove()
  }, [])

  const isRevealed = status === 'unlocked' && isFocused && isOnline && isAppActive

  useEffect(() => {
    if (isRevealed) {
      return () => {
        // Garbage collection uses a timer, which does not run in the background.
        queryClient.removeQueries(WATCHLIST_QUERIES)
        // An open dialog is drawn above the cover, and would still act on an entry.
        answerConfirmation(false)
      }
    }
  }, [isRevealed, queryClient])

  return { status, isRevealed, isCovered: !isRevealed || !hasWindowFocus, requestUnlock }
}
