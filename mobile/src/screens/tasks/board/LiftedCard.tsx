import { View } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'

import { useTheme } from '../../../theme/useTheme'
import { CardContent } from './CardContent'
import type { Drag, Point } from './geometry'

interface LiftedCardProps {
  drag: Drag
  pointer: SharedValue<Point>
  width: number
}

/** The copy of a dragged card that follows the finger, above all columns. */
export function LiftedCard({ drag: { task, grabOffset }, pointer, width }: LiftedCardProps) {
  const { colors } = useTheme()
  const followStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - grabOffset.x },
      { translateY: pointer.get().y - grabOffset.y },
      { rotate: '2deg' },
    ],
  }))
  return (
    <Animated.View
      aria-hidden
      testID="liftedCard"
      style={[{ position: 'absolute', top: 0, left: 0, width, pointerEvents: 'none' }, followStyle]}
    >
      <View
        className="rounded-card border border-card-edge bg-surface p-4"
        style={{ boxShadow: `0 16px 28px -12px ${colors.scrim}` }}
      >
        <CardContent task={task} />
      </View>
    </Animated.View>
  )
}
