import { useInfiniteQuery, useQuery } from '@tanstack/react-query'

import {
  listAuditActorsOptions,
  listAuditEntriesInfiniteOptions,
} from '../api/generated/@tanstack/react-query.gen'
import type { AuditEntryRead, ListAuditEntriesData } from '../api/generated/types.gen'
import { buildPagingOptions } from './paging'

// A new entry sends no socket event, so these queries are read again each time they are shown.
const ALWAYS_STALE = { staleTime: 0 }

export function useAuditEntries(query: ListAuditEntriesData['query']) {
  return useInfiniteQuery({
    ...listAuditEntriesInfiniteOptions({ query }),
    ...buildPagingOptions<AuditEntryRead>(),
    ...ALWAYS_STALE,
  })
}

export function useAuditActors() {
  return useQuery({ ...listAuditActorsOptions(), ...ALWAYS_STALE })
}
