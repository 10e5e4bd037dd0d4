import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { useEffect, useEffectEvent, useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { TaskColumnRead } from '../../../api/generated/types.gen'
import { getCurrentTarget, type PendingMove } from '../../../services/tasks/columns'
import type { BoardViewport } from './BoardViewport'
import type { Drag, Point } from './geometry'

export const LIFT_DELAY_MS = 400
const TRACKING_INTERVAL_MS = 32

interface BoardDragOptions {
  viewport: BoardViewport
  columns: TaskColumnRead[]
  isEnabled: boolean
  onMove: (move: PendingMove) => void
}

/**
 * One gesture on the whole board lifts, carries and drops a card. A gesture on the card or its list
 * would end when the card scrolls out of view, and could not leave its column.
 */
export function useBoardDrag({ viewport, columns, isEnabled, onMove }: BoardDragOptions) {
  const pointer = useSharedValue<Point>({ x: 0, y: 0 })
  const [drag, setDrag] = useState<Drag | null>(null)
  const isDragging = drag !== null

  function liftCard(point: Point): void {
    const liftedCard = viewport.findCard(columns, point)
    if (liftedCard) {
      setDrag(liftedCard)
      void impactAsync(ImpactFeedbackStyle.Light)
    }
  }

  function dropCard(point: Point, isCancelled: boolean): void {
    setDrag(null)
    if (!drag || isCancelled) {
      return
    }
    const target = viewport.findDropTarget(columns, drag, point)
    const columnIndex = columns.findIndex(({ status }) => status === target.status)
    const current = getCurrentTarget(columns[columnIndex].items, drag.task)
    viewport.showColumn(columnIndex)
    void impactAsync(ImpactFeedbackStyle.Medium)
    if (target.status !== current.status || target.afterTaskId !== current.afterTaskId) {
      onMove({ task: drag.task, ...target })
    }
  }

  const trackPointer = useEffectEvent(() => {
    if (!drag) {
      return
    }
    const point = pointer.get()
    viewport.scrollAtEdges(point)
    const target = viewport.findDropTarget(columns, drag, point)
    if (target.status !== drag.status || target.afterTaskId !== drag.afterTaskId) {
      setDrag((currentDrag) => currentDrag && { ...currentDrag, ...target })
    }
  })

  // A timer, because the board scrolls under a finger that rests at an edge and sends no events.
  useEffect(() => {
    if (isDragging) {
      const timer = setInterval(() => trackPointer(), TRACKING_INTERVAL_MS)
      return () => clearInterval(timer)
    }
  }, [isDragging])

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .activateAfterLongPress(LIFT_DELAY_MS)
    .onStart(({ x, y }) => {
      pointer.set({ x, y })
      scheduleOnRN(liftCard, { x, y })
    })
    .onUpdate(({ x, y }) => {
      pointer.set({ x, y })
    })
    .onEnd(({ x, y }, isReleased) => {
      scheduleOnRN(dropCard, { x, y }, !isReleased)
    })

  return { gesture, drag, pointer }
}
