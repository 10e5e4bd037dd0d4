import { BoardViewport } from '../../src/screens/tasks/board/BoardViewport'
import { getCardShifts, getPagingTarget } from '../../src/screens/tasks/board/geometry'
import { applyMove } from '../../src/services/tasks/columns'
import { buildColumns, buildTask } from './factories'

const [a, b, c] = ['a', 'b', 'c'].map((id) => buildTask(id))
const columns = buildColumns([a, b, c, buildTask('d', { status: 'in_progress' })])
const drag = { task: a, height: 100, grabOffset: { x: 0, y: 0 } }

function createViewport(scrollY = 0) {
  const viewport = new BoardViewport()
  const scrollToOffset = jest.fn()
  viewport.setWidth(390)
  viewport.setListBounds(50, 500)
  columns.forEach((_column, columnIndex) =>
    viewport.setList(columnIndex, {
      getLayout: (index) => ({ y: index * 100, height: 100 }),
      getAbsoluteLastScrollOffset: () => scrollY,
      scrollToOffset,
    }),
  )
  return { viewport, scrollToOffset }
}

test('a move inserts the card below its neighbor and updates both counts', () => {
  const moved = applyMove(columns, { task: b, status: 'in_progress', afterTaskId: 'd' })

  expect(moved.map(({ items }) => items.map(({ id }) => id))).toEqual([['a', 'c'], ['d', 'b'], []])
  expect(moved.map(({ totalCount }) => totalCount)).toEqual([2, 2, 0])
})

test('a move that the columns already show changes nothing', () => {
  const move = { task: b, status: 'done', afterTaskId: null } as const
  const moved = applyMove(columns, move)

  expect(applyMove(moved, move)).toEqual(moved)
})

test('the card under the finger is found in a scrolled list', () => {
  expect(createViewport(120).viewport.findCard(columns, { x: 100, y: 150 })?.task).toBe(c)
})

test('a long press on the header of a scrolled list lifts nothing', () => {
  expect(createViewport(120).viewport.findCard(columns, { x: 100, y: 20 })).toBeNull()
})

test('a card that is lifted and not moved targets its own position', () => {
  const { viewport } = createViewport()
  const point = { x: 100, y: 240 }

  const target = viewport.findDropTarget(columns, viewport.findCard(columns, point)!, point)

  expect(target).toEqual({ status: 'todo', afterTaskId: 'a' })
})

test('a finger at the bottom edge scrolls the list down', () => {
  const { viewport, scrollToOffset } = createViewport(120)

  viewport.scrollAtEdges({ x: 100, y: 550 })

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 140, animated: false })
})

test.each([
  [380, 1],
  [200, null],
  [10, null],
])('on the first column, a finger at x = %d pages to %s', (x, expectedIndex) => {
  expect(getPagingTarget(390, 0, x)).toBe(expectedIndex)
})

test('only the cards that a drag has passed make way', () => {
  expect(getCardShifts(columns[0], { ...drag, status: 'todo', afterTaskId: 'b' })).toEqual([
    0, -100, 0,
  ])
})
