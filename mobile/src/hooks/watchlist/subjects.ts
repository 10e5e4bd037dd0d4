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
import { pickChangedFields } from '../../utils/changedFields'
import { buildPagingOptions } from '../paging'
import { ACCEPT_EARLIER_RESULT } from '../../services/createAttempts'
import { useApiMutation } from '../useApiMutation'
import { useNewRecordId } from '../useAppForm'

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

type SubjectFields = Pick<SubjectRead, 'alias' | 'description' | 'riskLevel'>

/** Returns a function that creates one subject, with the values of its latest call. */
export function useSaveNewSubject(): (fields: SubjectFields, photoIds: string[]) => Promise<void> {
  const id = useNewRecordId()
  const createSubject = useApiMutation({ ...createSubjectMutation(), ...useSubjectResponse() }, [])
  const updateSubject = useUpdateSubject()

  return async (fields, photoIds) => {
    // After a lost reply the server returns the first attempt's subject, without later edits.
    const subject = await createSubject.submit({
      body: { ...fields, id, photoIds },
      headers: ACCEPT_EARLIER_RESULT,
    })
    const savedPhotoIds = subject.photos.map((photo) => photo.id)
    const changedFields = pickChangedFields(fields, subject)
    const addedPhotoIds = photoIds.filter((photoId) => !savedPhotoIds.includes(photoId))
    const removedPhotoIds = savedPhotoIds.filter((photoId) => !photoIds.includes(photoId))
    if (Object.keys(changedFields).length + addedPhotoIds.length + removedPhotoIds.length > 0) {
      const body = { ...changedFields, addedPhotoIds, removedPhotoIds }
      await updateSubject.submit({ path: { subject_id: id }, body })
    }
  }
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
