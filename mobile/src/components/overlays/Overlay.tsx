import { NavigationContext } from '@react-navigation/native'
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  use,
  useCallback,
  useEffect,
  useReducer,
  useState,
  useSyncExternalStore,
} from 'react'
import { Modal, Platform } from 'react-native'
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

/** Adds to the enclosing overlay's count of the modals that are presented on top of it. */
const ChangeNestedCountContext = createContext<Dispatch<number>>(() => {})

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
  // On iOS, dismissing a modal that presents another dismisses only that other one, and the first
  // then blocks every touch. So an overlay stays until its nested overlays have gone.
  const [nestedCount, changeNestedCount] = useReducer((count, change: number) => count + change, 0)
  const changeParentCount = use(ChangeNestedCountContext)
  const [isPresentedOnIos, setIsPresentedOnIos] = useState(false)

  useEffect(() => {
    if (isPresentedOnIos) {
      changeParentCount(1)
      return () => changeParentCount(-1)
    }
  }, [isPresentedOnIos, changeParentCount])

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      visible={(isVisible && isScreenInFront) || nestedCount > 0}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onShow={() => setIsPresentedOnIos(Platform.OS === 'ios')}
      onDismiss={() => {
        setIsPresentedOnIos(false)
        onDismiss?.()
      }}
    >
      <ChangeNestedCountContext value={changeNestedCount}>
        <ThemeScope>{children}</ThemeScope>
      </ChangeNestedCountContext>
    </Modal>
  )
}
