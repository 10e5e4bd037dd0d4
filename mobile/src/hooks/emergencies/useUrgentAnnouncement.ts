import { useEffect } from 'react'
import { AccessibilityInfo, Vibration } from 'react-native'

/** Vibrates and speaks each new `message`, for a sender who has looked away from the phone. */
export function useUrgentAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) {
      Vibration.vibrate()
      AccessibilityInfo.announceForAccessibility(message)
    }
  }, [message])
}
