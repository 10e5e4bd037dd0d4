import { clsx } from 'clsx'
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import { AppText } from '../../components/AppText'
import { Gradient } from '../../components/Gradient'
import { Icon } from '../../components/Icon'
import { useTheme } from '../../theme/useTheme'

export const HOLD_DURATION_MS = 1500
// The fill shows how long to hold, so it also runs under Reduce Motion.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
}

interface HoldButtonProps {
  label: string
  gradient: 'alarm' | 'hero'
  isDisabled: boolean
  onHoldComplete: () => void
  /** Called in place of the hold when a screen reader or a switch activates the button. */
  onAccessibilityActivate: () => void
}

/** Times the hold itself, because `onLongPress` is cancelled when a shaking finger moves 10 dp. */
export function HoldButton({ label, gradient, isDisabled, ...props }: HoldButtonProps) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [isHeld, setIsHeld] = useState(false)
  const fraction = useSharedValue(0)
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fraction.get() }] }))
  const completeHold = useEffectEvent(() => {
    void impactAsync(ImpactFeedbackStyle.Heavy)
    props.onHoldComplete()
  })

  useEffect(() => {
    if (isHeld) {
      fraction.set(withTiming(1, FILL_TIMING))
      const timer = setTimeout(() => completeHold(), HOLD_DURATION_MS)
      return () => {
        clearTimeout(timer)
        fraction.set(0)
      }
    }
  }, [fraction, isHeld])

  function activateWithoutHold(): void {
    if (!isDisabled) {
      props.onAccessibilityActivate()
    }
  }

  const color = isDisabled ? 'neutral' : 'white'
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={activateWithoutHold}
      // VoiceOver's double tap raises only this event, not the `activate` action.
      onAccessibilityTap={activateWithoutHold}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      className={clsx(
        'min-h-[72px] select-none flex-row items-center justify-center gap-2 overflow-hidden rounded-card px-4 py-2',
        isDisabled ? 'bg-neutral-fill' : 'bg-alarm',
      )}
    >
      {!isDisabled && <Gradient name={gradient} />}
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim, transformOrigin: 'left' },
          fillStyle,
        ]}
      />
      {!isDisabled && <Icon name="radio" size={26} color={color} />}
      <AppText
        variant={isDisabled ? 'button' : 'title'}
        color={color}
        className="shrink text-center"
      >
        {isHeld ? t('emergencies.raise.keepHolding') : label}
      </AppText>
    </Pressable>
  )
}
