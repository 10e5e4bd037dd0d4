import type { TaskRead } from '../../../api/generated/types.gen'
import {
  type DropTarget,
  getInsertionIndex,
  type PendingMove,
} from '../../../services/tasks/columns'

const COLUMN_COUNT = 3
/** The space around the columns, and between a column's edge and its cards. */
export const BOARD_PADDING = 8
export const CARD_GAP = 10

// The part of the board's width that is left for the neighboring columns.
const NEIGHBOR_WIDTH = 72
const MAX_COLUMN_WIDTH = 380
const PAGING_ZONE_WIDTH = 40
const SCROLL_ZONE_HEIGHT = 72

export interface Point {
  x: number
  y: number
}

/** A card's cell within its list, including the gap below it. */
export interface CardLayout {
  y: number
  height: number
}

export interface Drag extends PendingMove {
  height: number
  /** From the card's top left corner to the finger. */
  grabOffset: Point
}

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum))
}

export function getColumnWidth(boardWidth: number): number {
  return Math.min(boardWidth - NEIGHBOR_WIDTH + BOARD_PADDING * 2, MAX_COLUMN_WIDTH)
}

/** The scroll offset that shows the column at `columnIndex`, centered where possible. */
export function getPageOffset(boardWidth: number, columnIndex: number): number {
  const columnWidth = getColumnWidth(boardWidth)
  const maxOffset = columnWidth * COLUMN_COUNT + BOARD_PADDING * 2 - boardWidth
  return clamp(BOARD_PADDING + (columnIndex + 0.5) * columnWidth - boardWidth / 2, 0, maxOffset)
}

/** `contentX` is measured from the start of the scrolling content. */
export function getColumnIndex(boardWidth: number, contentX: number): number {
  const index = Math.floor((contentX - BOARD_PADDING) / getColumnWidth(boardWidth))
  return clamp(index, 0, COLUMN_COUNT - 1)
}

/** The column that a finger at `x` pages to, or null unless it is at an edge of the board. */
export function getPagingTarget(boardWidth: number, scrollX: number, x: number): number | null {
  const direction = Number(x > boardWidth - PAGING_ZONE_WIDTH) - Number(x < PAGING_ZONE_WIDTH)
  const index = getColumnIndex(boardWidth, scrollX + boardWidth / 2) + direction
  return direction !== 0 && index >= 0 && index < COLUMN_COUNT ? index : null
}

/** From -1 at the top edge of a list to 1 at its bottom edge, and 0 away from both. */
export function getScrollSpeed(listHeight: number, y: number): number {
  const topDepth = clamp(1 - y / SCROLL_ZONE_HEIGHT, 0, 1)
  const bottomDepth = clamp(1 - (listHeight - y) / SCROLL_ZONE_HEIGHT, 0, 1)
  return bottomDepth - topDepth
}

/** The last card, other than the dragged one, whose middle is above `contentY`. */
export function findAfterTaskId(
  cards: (CardLayout & { task: TaskRead })[],
  draggedTaskId: string,
  contentY: number,
): DropTarget['afterTaskId'] {
  const cardsAbove = cards.filter(
    ({ task, y, height }) => task.id !== draggedTaskId && y + height / 2 < contentY,
  )
  return cardsAbove.at(-1)?.task.id ?? null
}

/** How far each card moves down to close the dragged card's gap and open one at the target. */
export function getCardShifts(
  column: { status: DropTarget['status']; items: TaskRead[] },
  drag: Drag,
): number[] {
  const sourceIndex = column.items.findIndex(({ id }) => id === drag.task.id)
  const targetIndex = getInsertionIndex(column.items, drag.afterTaskId)
  return column.items.map((_task, index) => {
    const isBelowSource = sourceIndex >= 0 && index > sourceIndex
    const isBelowTarget = column.status === drag.status && index >= targetIndex
    return (Number(isBelowTarget) - Number(isBelowSource)) * drag.height
  })
}
