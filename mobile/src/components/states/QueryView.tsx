import type { ReactNode } from 'react'

import { isRefusal } from '../../api/errors'
import { ErrorView, OfflineView } from './ErrorView'
import { Skeleton, type SkeletonShape } from './Skeleton'

/** The part of a TanStack Query result that layouts read. */
export interface QueryState<Data> {
  data: Data | undefined
  error: unknown
  isPaused: boolean
  isPlaceholderData?: boolean
  refetch: () => Promise<unknown>
}

/** Cached data outlasts a failed refetch, but not a refusal. */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  // Placeholder data belongs to the previous filter, so it only bridges a request in progress.
  const isStalePlaceholder = query.isPlaceholderData && query.isPaused
  return isRefusal(query.error) || isStalePlaceholder ? undefined : query.data
}

interface QueryViewProps<Data> {
  query: QueryState<Data>
  skeletonShape?: SkeletonShape
  children: (data: Data) => ReactNode
}

/** Renders a query's data, or its loading, offline, error or no-access state. */
export function QueryView<Data>({ query, skeletonShape, children }: QueryViewProps<Data>) {
  const data = getVisibleData(query)
  if (data !== undefined) {
    return children(data)
  }
  if (query.isPaused) {
    return <OfflineView />
  }
  if (query.error) {
    return <ErrorView error={query.error} onRetry={query.refetch} />
  }
  return <Skeleton shape={skeletonShape} />
}
