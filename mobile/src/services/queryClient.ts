import {
  type InfiniteData,
  onlineManager,
  type Query,
  QueryClient,
  type QueryFilters,
} from '@tanstack/react-query'

import { getErrorCode, isTransientError } from '../api/errors'
import type { Topic } from '../api/generated/types.gen'

// Socket events keep queries current, so this only bounds what a missed event can cost.
const STALE_TIME_MS = 60_000
// How long the data of a closed screen stays in memory, so that the screen reopens with it.
const QUERY_LIFETIME_MS = 24 * 60 * 60_000
const MAX_RETRY_COUNT = 2
// The socket stays connected while the server's database is down, so no event reports its return.
const FAILED_QUERY_INTERVAL_MS = 10_000
// A finished mutation holds what the user typed, so it is dropped soon.
const MUTATION_LIFETIME_MS = 1000

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: QUERY_LIFETIME_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryable(error),
        refetchInterval: ({ state }) => isRetryable(state.error) && FAILED_QUERY_INTERVAL_MS,
      },
      // A write fails at once when offline. Only the outbox sends anything later.
      mutations: { networkMode: 'always', gcTime: MUTATION_LIFETIME_MS },
    },
  })
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    const isReopened = type === 'observerAdded' && query.getObserversCount() === 1
    if (isReopened && onlineManager.isOnline()) {
      discardLaterPages(query)
    }
  })
  return queryClient
}

function isRetryable(error: unknown): boolean {
  return isTransientError(error) && getErrorCode(error) !== 'unauthenticated'
}

/** A refetch requests each cached page in turn, but a list that reopens shows only its top. */
function discardLaterPages(query: Query): void {
  const { pages = [], pageParams = [] } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>
  if (pages.length > 1) {
    query.setState({ data: { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } })
  }
}

/** Refetches the open queries that match, and marks the others as stale. */
export async function invalidateMatching(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  // A query's first fetch may have been answered before the change, and only cancelling restarts it.
  await queryClient.cancelQueries({
    type: 'active',
    predicate: (query) => query.state.data === undefined && predicate(query),
  })
  // A prefetch is left to fill the offline cache.
  invalidateAfterFetch(queryClient, { type: 'inactive', fetchStatus: 'fetching', predicate })
  await waitWhileOnline(queryClient.invalidateQueries({ predicate }))
}

/**
 * Invalidates each query once its request in flight has ended, since that response may predate the
 * change. It cancels nothing, so frequent events cannot keep a query from loading on a slow signal.
 */
export function invalidateAfterFetch(queryClient: QueryClient, filters: QueryFilters): void {
  async function invalidateQuery(query: Query): Promise<void> {
    if (query.state.fetchStatus === 'fetching') {
      // While a query is fetching, `fetch` returns the request that is in flight.
      await Promise.allSettled([query.fetch()])
    }
    const { queryKey } = query
    await queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false })
  }

  for (const query of queryClient.getQueryCache().findAll(filters)) {
    void invalidateQuery(query)
  }
}

/** A refetch that loses the connection pauses until it returns, which no caller should wait for. */
function waitWhileOnline(refetch: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    function stopWaiting(): void {
      unsubscribe()
      resolve()
    }
    const unsubscribe = onlineManager.subscribe((isOnline) => !isOnline && stopWaiting())
    refetch.then(stopWaiting, stopWaiting)
  })
}

/** Refetches the queries whose operation has one of `topics` among its OpenAPI tags. */
export function invalidateTopics(queryClient: QueryClient, topics: Topic[]): Promise<void> {
  return invalidateMatching(queryClient, ({ queryKey }) => {
    const { tags } = queryKey[0] as { tags?: string[] }
    return topics.some((topic) => tags?.includes(topic))
  })
}
