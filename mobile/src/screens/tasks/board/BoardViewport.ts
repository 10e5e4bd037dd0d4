import type { TaskColumnRead } from '../../../api/generated/types.gen'
import { type DropTarget, getCurrentTarget } from '../../../services/tasks/columns'
import {
  BOARD_PADDING,
  type CardLayout,
  type Drag,
  findAfterTaskId,
  getColumnIndex,
  getColumnWidth,
  getPageOffset,
  getPagingTarget,
  getScrollSpeed,
  type Point,
} from './geometry'

const PAGING_DELAY_MS = 600
const MAX_SCROLL_STEP = 20

/** The part of a column's `FlashList` that a drag uses. */
export interface ColumnList {
  getLayout(index: number): CardLayout | undefined
  getAbsoluteLastScrollOffset(): number
  scrollToOffset(params: { offset: number; animated: boolean }): void
}

interface Pager {
  scrollTo(params: { x: number }): void
}

/** The board's measurements and scroll offsets. Points are relative to its top left corner. */
export class BoardViewport {
  private width = 0
  private scrollX = 0
  private listTop = 0
  private listHeight = 0
  private pager: Pager | null = null
  private readonly lists: (ColumnList | null)[] = []
  private pagingZoneEnteredAt: number | null = null

  setPager(pager: Pager | null): void {
    this.pager = pager
  }

  setList(columnIndex: number, list: ColumnList | null): void {
    this.lists[columnIndex] = list
  }

  setWidth(width: number): void {
    this.width = width
  }

  setScrollX(scrollX: number): void {
    this.scrollX = scrollX
  }

  /** `height` leaves out the part of a list that is behind the tab bar. */
  setListBounds(top: number, height: number): void {
    this.listTop = top
    this.listHeight = height
  }

  showColumn(columnIndex: number): void {
    this.pagingZoneEnteredAt = null
    this.pager?.scrollTo({ x: getPageOffset(this.width, columnIndex) })
  }

  /** The drag that starts at `point`, or null if no card is there. */
  findCard(columns: TaskColumnRead[], point: Point): Drag | null {
    const { columnIndex, cards, contentY } = this.locatePoint(columns, point)
    const card = cards.find(({ y, height }) => contentY >= y && contentY < y + height)
    if (!card || point.y < this.listTop) {
      return null
    }
    const cardX = BOARD_PADDING * 2 + columnIndex * getColumnWidth(this.width) - this.scrollX
    return {
      task: card.task,
      height: card.height,
      grabOffset: { x: point.x - cardX, y: contentY - card.y },
      ...getCurrentTarget(columns[columnIndex].items, card.task),
    }
  }

  findDropTarget(columns: TaskColumnRead[], drag: Drag, point: Point): DropTarget {
    const { columnIndex, cards, contentY } = this.locatePoint(columns, point)
    const { status } = columns[columnIndex]
    // In its own column the card's middle decides. In another, the gap opens at its top edge.
    const anchorOffset = status === drag.task.status ? drag.height / 2 : 0
    const anchorY = contentY - drag.grabOffset.y + anchorOffset
    return { status, afterTaskId: findAfterTaskId(cards, drag.task.id, anchorY) }
  }

  /** Scrolls a list one step, or pages sideways, while `point` is near an edge. */
  scrollAtEdges(point: Point): void {
    const list = this.lists[getColumnIndex(this.width, this.scrollX + point.x)]
    const speed = getScrollSpeed(this.listHeight, point.y - this.listTop)
    if (list && speed !== 0) {
      const offset = Math.max(list.getAbsoluteLastScrollOffset() + speed * MAX_SCROLL_STEP, 0)
      list.scrollToOffset({ offset, animated: false })
    }

    const pagingTarget = getPagingTarget(this.width, this.scrollX, point.x)
    if (pagingTarget === null) {
      this.pagingZoneEnteredAt = null
    } else if (Date.now() - (this.pagingZoneEnteredAt ??= Date.now()) >= PAGING_DELAY_MS) {
      this.showColumn(pagingTarget)
    }
  }

  private locatePoint(columns: TaskColumnRead[], point: Point) {
    const columnIndex = getColumnIndex(this.width, this.scrollX + point.x)
    const list = this.lists[columnIndex]
    const cards = columns[columnIndex].items.flatMap((task, index) => {
      const layout = list?.getLayout(index)
      return layout ? [{ task, y: layout.y, height: layout.height }] : []
    })
    const contentY = point.y - this.listTop + (list?.getAbsoluteLastScrollOffset() ?? 0)
    return { columnIndex, cards, contentY }
  }
}
