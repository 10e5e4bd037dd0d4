import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { filterEntries } from '../services/outbox/Outbox'
import type { OutboxEntry, OutboxOperation } from '../services/outbox/types'
import { useAppServices } from './useAppServices'

export function useOutboxEntries<Payload>(
  operation: OutboxOperation<Payload>,
): OutboxEntry<Payload>[] {
  const { store } = useAppServices().outbox
  return useStore(
    store,
    useShallow((state) => filterEntries(state.entries, operation)),
  )
}

/** From 0 to 1 while the entry uploads; otherwise undefined. */
export function useOutboxProgress(entryId: string): number | undefined {
  return useStore(useAppServices().outbox.store, (state) => state.progressById[entryId])
}
