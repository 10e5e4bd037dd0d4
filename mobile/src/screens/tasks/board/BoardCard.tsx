import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { Pressable } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import type { TaskRead } from '../../../api/generated/types.gen'
import { Card } from '../../../components/Card'
import { useIsOnline } from '../../../stores/connectivityStore'
import { CardContent } from './CardContent'
import { BOARD_PADDING, CARD_GAP } from './geometry'
import { LIFT_DELAY_MS } from './useBoardDrag'

const SHIFT_DURATION_MS = 160

interface BoardCardProps {
  task: TaskRead
  /** How far down the card makes way for a dragged one. Undefined outside a drag. */
  shift: number | undefined
  isLifted: boolean
}

// A `Pressable` with a long press handler does not also report that touch as a press.
function ignoreLongPress(): void {}

export const BoardCard = memo(function BoardCard({ task, shift, isLifted }: BoardCardProps) {
  const { navigate } = useNavigation()
  const isOnline = useIsOnline()
  // A drop changes the order itself, so the shift ends without an animation.
  const shiftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: shift === undefined ? 0 : withTiming(shift, { duration: SHIFT_DURATION_MS }) },
    ],
  }))

  return (
    <Animated.View
      style={[
        { paddingHorizontal: BOARD_PADDING, paddingBottom: CARD_GAP, opacity: isLifted ? 0 : 1 },
        shiftStyle,
      ]}
    >
      <Pressable
        role="button"
        delayLongPress={LIFT_DELAY_MS}
        onLongPress={isOnline ? ignoreLongPress : undefined}
        onPress={() => navigate('Task', { taskId: task.id })}
        className="active:opacity-70"
      >
        <Card>
          <CardContent task={task} />
        </Card>
      </Pressable>
    </Animated.View>
  )
})
