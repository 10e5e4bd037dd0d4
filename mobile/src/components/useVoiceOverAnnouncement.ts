import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Announces `message` whenever it appears or changes. `aria-live` does so on Android only. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
    }
  }, [message])
}
