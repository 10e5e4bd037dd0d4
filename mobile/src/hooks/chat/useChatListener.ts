import { useEffect } from 'react'

import { applyChannelState, applyMessage } from '../../services/chat/channelCache'
import {
  buildConversationOptions,
  getConversation,
  removeOtherConversations,
} from '../../services/chat/conversationCache'
import { useAppServices } from '../useAppServices'
import { useMembership } from '../useMembership'
import { useSocketEvent } from '../useSocketEvent'
import { useChannels } from './channels'

// The most recently active channels read offline without having been opened.
const PREFETCHED_CHANNEL_COUNT = 8

/** Keeps the channel list and the conversations current, wherever the member is in the app. */
export function useChatListener(): void {
  const services = useAppServices()
  const { queryClient } = services
  const membership = useMembership()
  const { data: channels } = useChannels()

  useSocketEvent('message:new', (message) => applyMessage(queryClient, message, membership.id))
  useSocketEvent('message:deleted', (message) => applyMessage(queryClient, message, membership.id))
  useSocketEvent('unread', (state) => applyChannelState(queryClient, state))

  useEffect(() => {
    if (!channels) {
      return
    }
    removeOtherConversations(
      queryClient,
      channels.map(({ id }) => id),
    )
    for (const { id, lastRevision } of channels.slice(0, PREFETCHED_CHANNEL_COUNT)) {
      if ((getConversation(queryClient, id)?.revision ?? -1) < lastRevision) {
        void queryClient.prefetchQuery(buildConversationOptions(services, id))
      }
    }
  }, [channels, queryClient, services])
}
