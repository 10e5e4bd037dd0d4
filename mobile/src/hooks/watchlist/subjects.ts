import { useIsFocused } from '@react-navigation/native'
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query'

import {
  archiveSubjectMutation,
  createSubjectMutation,
  createSubjectNoteMutation,
  linkSubjectMutation,
  listSubjectsInfiniteOptions,
  readSubjectLinkOptions,
  readSubjectOptions,
  restoreSubjectMutation,
  unlinkSubjectMutation,
  updateSubjectMutation,
} from '../../api/generated/@tanstack/react-query.gen'
import type { SubjectRead, SubjectStatus, SubjectSummaryRead } from '../../api/generated/types.gen'
import { buildPagingOptions } from '../paging'
import { useApiMutation } from '../useApiMutation'

export const WATCHLIST_QUERIES = { queryKey: [{ tags: ['watchlist'] }] }

// Shorter than the 15 minutes for which a response's photo URLs are valid.
const STALE_TIME_MS = 10 * 60_000

/** Each fetch is audited: only the screen in front fetches, and reopening one fetches again. */
function useAuditedQueryOptions() {
  return {
    enabled: useIsFocused(),
    gcTime: 0,
    staleTime: STALE_TIME_MS,
    refetchOnWindowFocus: false,
  }
}

export function useSubjects(search: string, status: SubjectStatus) {
  return useInfiniteQuery({
    ...listSubjectsInfiniteOptions({ query: { search, status } }),
    ...buildPagingOptions<SubjectSummaryRead>(),
    ...useAuditedQueryOptions(),
  })
}

export function useSubject(subjectId: string) {
  return useQuery({
    ...readSubjectOptions({ path: { subject_id: subjectId } }),
    ...useAuditedQueryOptions(),
  })
}

export function useSubjectLink(incidentId: string) {
  return useQuery({
    ...readSubjectLinkOptions({ path: { incident_id: incidentId } }),
    ...useAuditedQueryOptions(),
  })
}

/** Mutation options that show the returned subject without fetching it again. */
function useSubjectResponse() {
  const queryClient = useQueryClient()
  return {
    onSuccess(subject: SubjectRead): void {
      void queryClient.invalidateQueries({ ...WATCHLIST_QUERIES, refetchType: 'none' })
      const { queryKey } = readSubjectOptions({ path: { subject_id: subject.id } })
      // A response that arrives after the lock finds no query, and must not create one.
      queryClient.setQueryData(queryKey, (previous) => previous && subject)
    },
  }
}

export function useCreateSubject() {
  return useApiMutation({ ...createSubjectMutation(), ...useSubjectResponse() }, [])
}

export function useUpdateSubject() {
  return useApiMutation({ ...updateSubjectMutation(), ...useSubjectResponse() }, [])
}

export function useArchiveSubject() {
  return useApiMutation({ ...archiveSubjectMutation(), ...useSubjectResponse() }, [])
}

export function useRestoreSubject() {
  return useApiMutation({ ...restoreSubjectMutation(), ...useSubjectResponse() }, [])
}

export function useCreateSubjectNote() {
  return useApiMutation({ ...createSubjectNoteMutation(), ...useSubjectResponse() }, [])
}

export function useLinkSubject() {
  return useApiMutation(linkSubjectMutation(), ['incidents'])
}

export function useUnlinkSubject() {
  return useApiMutation(unlinkSubjectMutation(), ['incidents'])
}

/** Refetches only if the URLs may have expired, so that a broken photo cannot cause a loop. */
export function renewPhotoUrls(query: {
  isStale: boolean
  isFetching: boolean
  refetch: () => Promise<unknown>
}): void {
  if (query.isStale && !query.isFetching) {
    void query.refetch()
  }
}
