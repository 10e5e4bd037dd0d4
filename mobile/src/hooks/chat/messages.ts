import { useFocusEffect } from '@react-navigation/native'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback, useMemo } from 'react'

import { deleteMessageMutation } from '../../api/generated/@tanstack/react-query.gen'
import type { PickedPhoto } from '../../device/photoPicker'
import { applyMessage } from '../../services/chat/channelCache'
import { buildConversationOptions, loadOlderMessages } from '../../services/chat/conversationCache'
import {
  discardMessage,
  enqueuePhoto,
  enqueueText,
  getPendingPhotoUri,
  type PendingMessage,
  SEND_MESSAGE,
} from '../../services/chat/outboxOperations'
import type { OutboxEntry } from '../../services/outbox/types'
import { showErrorToast } from '../../utils/toasts'
import { useOutboxEntries } from '../outbox'
import { useApiMutation } from '../useApiMutation'
import { useAppServices } from '../useAppServices'
import { useMembership } from '../useMembership'

export type PendingEntry = OutboxEntry<PendingMessage>

export function useConversation(channelId: string) {
  const query = useQuery(buildConversationOptions(useAppServices(), channelId))
  const { refetch } = query
  // An event that the server failed to publish is recovered only by a catch-up.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]))
  return query
}

/** Offline, the request waits for the connection. */
export function useLoadOlderMessages(channelId: string) {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: () => loadOlderMessages(queryClient, channelId),
    networkMode: 'online',
  })
}

/** The unsent messages of every channel, oldest first. */
export function usePendingMessages(): PendingEntry[] {
  return useOutboxEntries(SEND_MESSAGE)
}

export function usePendingPhotoUri({ photo }: PendingMessage): string | null {
  const services = useAppServices()
  return useMemo(() => getPendingPhotoUri(services, photo), [photo, services])
}

export function usePendingMessageActions() {
  const services = useAppServices()
  return {
    retry: ({ id }: PendingMessage) => services.outbox.retry(id).catch(showErrorToast),
    discard: (message: PendingMessage) => discardMessage(services, message).catch(showErrorToast),
  }
}

export function useSendMessage(channelId: string) {
  const services = useAppServices()
  return {
    sendText: (body: string) => enqueueText(services, channelId, body).catch(showErrorToast),
    async sendPhotos(photos: PickedPhoto[]): Promise<void> {
      for (const photo of photos) {
        await enqueuePhoto(services, channelId, photo)
      }
    },
  }
}

export function useDeleteMessage() {
  const queryClient = useQueryClient()
  const membership = useMembership()
  return useApiMutation(
    {
      ...deleteMessageMutation(),
      onSuccess: (message) => applyMessage(queryClient, message, membership.id),
    },
    [],
  )
}
