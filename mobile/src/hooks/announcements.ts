import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import {
  deleteAnnouncementMutation,
  listAnnouncementsInfiniteOptions,
  markAnnouncementReadMutation,
  readAnnouncementOptions,
  readHomeOptions,
  updateAnnouncementMutation,
} from '../api/generated/@tanstack/react-query.gen'
import { createAnnouncement, updateAnnouncement } from '../api/generated/sdk.gen'
import type {
  AnnouncementCreate,
  AnnouncementDetailRead,
  AnnouncementRead,
} from '../api/generated/types.gen'
import { invalidateTopics } from '../services/queryClient'
import { PERSISTED } from '../services/queryPersistence'
import { useIsOnline } from '../stores/connectivityStore'
import { buildPagingOptions } from './paging'
import { useApiMutation } from './useApiMutation'

export function useAnnouncements() {
  return useInfiniteQuery({
    ...listAnnouncementsInfiniteOptions(),
    ...buildPagingOptions<AnnouncementRead>(),
    ...PERSISTED,
  })
}

/** Starts from the copy on Home or in the list, so that what is listed opens offline. */
export function useAnnouncement(announcementId: string) {
  const queryClient = useQueryClient()

  function findListedAnnouncement(): AnnouncementDetailRead | undefined {
    const home = queryClient.getQueryData(readHomeOptions().queryKey)
    const list = queryClient.getQueryData(listAnnouncementsInfiniteOptions().queryKey)
    const announcement = [
      ...(home?.announcements ?? []),
      ...(list?.pages.flatMap((page) => page.items) ?? []),
    ].find(({ id }) => id === announcementId)
    return announcement && { ...announcement, recipients: null }
  }

  return useQuery({
    ...readAnnouncementOptions({ path: { announcement_id: announcementId } }),
    ...PERSISTED,
    initialData: findListedAnnouncement,
    initialDataUpdatedAt: 0,
  })
}

/** Marks an unread announcement read, as soon as the app is online. */
export function useAnnouncementReceipt(announcement: AnnouncementRead | undefined): void {
  const queryClient = useQueryClient()
  const isOnline = useIsOnline()
  const { mutate: markRead } = useMutation({
    ...markAnnouncementReadMutation(),
    onSuccess: () => invalidateTopics(queryClient, ['announcements', 'alerts']),
  })
  const unreadId = announcement?.isRead ? undefined : announcement?.id

  useEffect(() => {
    if (unreadId && isOnline) {
      markRead({ path: { announcement_id: unreadId } })
    }
  }, [unreadId, isOnline, markRead])
}

async function postAnnouncement({ id, ...content }: AnnouncementCreate): Promise<void> {
  const { data: saved } = await createAnnouncement({ body: { id, ...content } })
  // A retry after a lost reply returns the first attempt, which the user may have changed since.
  if (
    saved.title !== content.title ||
    saved.body !== content.body ||
    saved.campusId !== content.campusId
  ) {
    await updateAnnouncement({ path: { announcement_id: id }, body: content })
  }
}

export function useCreateAnnouncement() {
  return useApiMutation({ mutationFn: postAnnouncement }, ['announcements'])
}

export function useUpdateAnnouncement() {
  return useApiMutation(updateAnnouncementMutation(), ['announcements'])
}

/** `onDeleted` runs before the refetch, which would show an open announcement as missing. */
export function useDeleteAnnouncement(onDeleted: () => void) {
  return useApiMutation({ ...deleteAnnouncementMutation(), onSuccess: () => onDeleted() }, [
    'announcements',
  ])
}
