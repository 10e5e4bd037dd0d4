import { NavigationContext } from '@react-navigation/native'
import { type PropsWithChildren, use, useCallback, useSyncExternalStore } from 'react'
import { Modal } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { ThemeScope } from '../../theme/ThemeScope'

interface OverlayProps extends PropsWithChildren {
  isVisible: boolean
  accessibilityLabel: string
  /** Called for Android's back button. */
  onClose: () => void
  /** Called on iOS once the modal has gone, which is when another one can be presented. */
  onDismiss?: () => void
}

/** True while the enclosing screen is in front, and outside any screen. */
function useIsScreenInFront(): boolean {
  const navigation = use(NavigationContext)
  const subscribe = useCallback(
    (notify: () => void) => {
      const stopFunctions = [
        navigation?.addListener('focus', notify),
        navigation?.addListener('blur', notify),
      ]
      return () => stopFunctions.forEach((stop) => stop?.())
    },
    [navigation],
  )
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true)
}

/** A themed modal. It hides with its screen, so it never covers one that an alert opens. */
export function Overlay({
  isVisible,
  accessibilityLabel,
  onClose,
  onDismiss,
  children,
}: OverlayProps) {
  const isScreenInFront = useIsScreenInFront()
  const isMotionReduced = useReducedMotion()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      visible={isVisible && isScreenInFront}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  )
}
