import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import type { ErrorCode } from '../../api/errors'
import { readIncidentDraftOptions } from '../../api/generated/@tanstack/react-query.gen'
import type { QueryState } from '../../components/states/QueryView'
import type { Draft } from '../../services/incidents/draft'
import { type IncidentFilters, matchesFilters } from '../../services/incidents/draftFilters'
import { markDraftOpen, mirrorDrafts } from '../../services/incidents/draftMirror'
import { buildStoredDraftsOptions, runWithDraftLock } from '../../services/incidents/draftStorage'
import { PHOTO_OPERATION } from '../../services/incidents/photoOperation'
import { SYNC_OPERATION } from '../../services/incidents/syncOperation'
import { invalidateTopics } from '../../services/queryClient'
import { useIsOnline } from '../../stores/connectivityStore'
import { useOutboxEntries } from '../outbox'
import { useAppServices } from '../useAppServices'
import { useMembership } from '../useMembership'

/** The stored drafts that have `intent`, the latest change first. */
export function useDrafts(intent: Draft['intent']) {
  return useQuery({
    ...buildStoredDraftsOptions(useAppServices()),
    select: (drafts) =>
      drafts
        .filter((draft) => draft.intent === intent)
        .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)),
  })
}

/** Its data is null if the phone has no such draft. */
export function useDraft(draftId: string): QueryState<Draft | null> {
  return useQuery({
    ...buildStoredDraftsOptions(useAppServices()),
    select: (drafts) => drafts.find(({ id }) => id === draftId) ?? null,
  })
}

/** As `useDraft`, for a form: while it is mounted, only this phone changes the stored draft. */
export function useOpenDraft(draftId: string): QueryState<Draft | null> {
  const { queryClient } = useAppServices()
  const query = useDraft(draftId)
  const [isOpen, setIsOpen] = useState(false)

  useEffect(() => {
    const markClosed = markDraftOpen(draftId)
    // A mirror write that is already under way must finish before the form reads its values.
    void runWithDraftLock(async () => setIsOpen(true))
    return () => {
      markClosed()
      void invalidateTopics(queryClient, ['incidents'])
    }
  }, [draftId, queryClient])

  const { data, error, isPaused, refetch } = query
  return { data: isOpen ? data : undefined, error, isPaused, refetch }
}

/** Mirrors the server's drafts. As a query with the topic's tag, it runs at each change. */
export function useDraftMirror() {
  const services = useAppServices()
  return useQuery({
    queryKey: [{ _id: 'mirrorDrafts', tags: ['incidents'] }],
    queryFn: ({ signal }) => mirrorDrafts(services, signal).then(() => null),
  })
}

/** The Drafts tab. A refresh reads the server's drafts, and offline it has nothing to wait for. */
export function useFilteredDrafts(filters: IncidentFilters): QueryState<Draft[]> {
  const { data, error, refetch } = useDrafts('save')
  const mirror = useDraftMirror()
  const isOnline = useIsOnline()
  const isFirstMirror = data?.length === 0 && mirror.isLoading
  return {
    data: isFirstMirror ? undefined : data?.filter(({ fields }) => matchesFilters(fields, filters)),
    error,
    isPaused: false,
    refetch: () => Promise.all([refetch(), isOnline && mirror.refetch()]),
  }
}

export interface DraftFailures {
  /** Why the server refused the draft or its submission. */
  refusalCode: ErrorCode | null
  /** The photos whose latest upload attempt did not succeed, except for lack of a connection. */
  failedPhotoIds: string[]
  /** Whether the draft cannot be sent until the user acts. */
  needsAction: boolean
}

/** Returns a function that gives a draft's failures in the outbox. */
export function useDraftFailures(): (draftId: string) => DraftFailures {
  const syncEntries = useOutboxEntries(SYNC_OPERATION)
  const photoEntries = useOutboxEntries(PHOTO_OPERATION)
  const isOnline = useIsOnline()
  return (draftId) => {
    const refusal = syncEntries.find(({ id, status }) => id === draftId && status === 'failed')
    const photoFailures = photoEntries.filter(
      ({ payload, errorCode }) =>
        payload.draftId === draftId && errorCode && (isOnline || errorCode !== 'unreachable'),
    )
    return {
      refusalCode: refusal?.errorCode ?? null,
      failedPhotoIds: photoFailures.map(({ id }) => id),
      needsAction: Boolean(refusal) || photoFailures.some(({ status }) => status === 'failed'),
    }
  }
}

/** Read from the server each time, because nothing of the watchlist is stored on the phone. */
export function useIsDraftLinked(draft: Draft): boolean {
  const { isLeader } = useMembership()
  const { data } = useQuery({
    ...readIncidentDraftOptions({ path: { incident_id: draft.serverId } }),
    enabled: isLeader && draft.baseRevision > 0,
  })
  return data?.isLinkedToWatchlist ?? false
}
