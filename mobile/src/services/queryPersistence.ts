import { dehydrate, type DehydratedState, hydrate, type QueryClient } from '@tanstack/react-query'
import Constants from 'expo-constants'

import { isRefusal } from '../api/errors'
import type { StorageArea } from './encryptedStorage'

/** Spread into a query's options to keep its data on the phone, for reading offline. */
export const PERSISTED = { meta: { isPersisted: true }, gcTime: Infinity } as const

const STORAGE_KEY = 'queries'
const SAVE_DELAY_MS = 1000
// Android refuses an entry above 2 MB, and the rest of its 6 MB is for unsent work.
const MAX_CACHE_BYTES = 1_200_000

interface StoredQueries {
  appVersion: string | undefined
  state: DehydratedState
}

export async function restoreQueries(queryClient: QueryClient, cache: StorageArea): Promise<void> {
  const stored = await cache.read<StoredQueries>(STORAGE_KEY)
  // Another version's screens may expect other fields.
  if (stored && stored.appVersion === Constants.expoConfig?.version) {
    hydrate(queryClient, stored.state, { defaultOptions: { queries: PERSISTED } })
    await queryClient.invalidateQueries({ refetchType: 'none' })
  }
}

/** Saves the persisted queries shortly after each change. Returns a function that stops it. */
export function startSavingQueries(
  queryClient: QueryClient,
  cache: StorageArea,
  onError: (error: unknown) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined

  function saveQueries(): void {
    timer = undefined
    const stored: StoredQueries = {
      appVersion: Constants.expoConfig?.version,
      state: selectNewestQueries(queryClient),
    }
    cache.write(STORAGE_KEY, stored).catch(onError)
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (query.meta?.isPersisted && (type === 'updated' || type === 'removed')) {
      timer ??= setTimeout(saveQueries, SAVE_DELAY_MS)
    }
  })
  return () => {
    unsubscribe()
    clearTimeout(timer)
  }
}

function selectNewestQueries(queryClient: QueryClient): DehydratedState {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: ({ meta, state }) =>
      Boolean(meta?.isPersisted) && state.data !== undefined && !isRefusal(state.error),
  })
  let remainingBytes = MAX_CACHE_BYTES
  const selectedQueries = []
  for (const query of queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    // An HTTP error holds its request's token, and a failed refetch leaves the data valid.
    query.state = { ...query.state, status: 'success', error: null, fetchFailureReason: null }
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length
    if (byteCount <= remainingBytes) {
      remainingBytes -= byteCount
      selectedQueries.push(query)
    }
  }
  return { mutations: [], queries: selectedQueries }
}
