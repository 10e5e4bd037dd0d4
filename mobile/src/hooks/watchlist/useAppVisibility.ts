import { useEffect, useState } from 'react'
import { AppState, Platform } from 'react-native'

export interface AppVisibility {
  /** False in the background, and on iOS in the app switcher. */
  isAppActive: boolean
  /** Android's only sign of the app switcher. It is also false behind the app's own modals. */
  hasWindowFocus: boolean
}

export function useAppVisibility(): AppVisibility {
  const [isAppActive, setIsAppActive] = useState(true)
  const [hasWindowFocus, setHasWindowFocus] = useState(true)

  useEffect(() => {
    const subscriptions = [
      AppState.addEventListener('change', (state) => setIsAppActive(state === 'active')),
    ]
    if (Platform.OS === 'android') {
      subscriptions.push(
        AppState.addEventListener('blur', () => setHasWindowFocus(false)),
        AppState.addEventListener('focus', () => setHasWindowFocus(true)),
      )
    }
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])

  return { isAppActive, hasWindowFocus }
}
