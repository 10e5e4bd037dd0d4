import type { ShiftRead } from '../../api/generated/types.gen'

/**
 * The rotation's member ids, starting with whoever has the turn on `shift`. Saving restarts the
 * order at that shift, so an unchanged list then leaves everyone's dates as they are.
 */
export function listTurnOrder({ rotation, assignments }: ShiftRead): string[] {
  const memberIds = rotation?.people.map(({ id }) => id) ?? []
  const isOnShift = memberIds.map((id) => assignments.some(({ person }) => person.id === id))
  const startIndex = isOnShift.findIndex((isOn, index) => isOn && !isOnShift.at(index - 1))
  return startIndex > 0
    ? [...memberIds.slice(startIndex), ...memberIds.slice(0, startIndex)]
    : memberIds
}

export function swapItems<Item>(items: Item[], firstIndex: number, secondIndex: number): Item[] {
  const swappedItems = [...items]
  swappedItems[firstIndex] = items[secondIndex]
  swappedItems[secondIndex] = items[firstIndex]
  return swappedItems
}
