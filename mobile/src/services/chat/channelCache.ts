/** Applies socket events to the channel list, so that a message costs no request. */
import type { QueryClient } from '@tanstack/react-query'

import { listChannelsQueryKey } from '../../api/generated/@tanstack/react-query.gen'
import type { ChannelRead, MessageRead } from '../../api/generated/types.gen'
import { invalidateAfterFetch } from '../queryClient'
import { applyMessageToConversation } from './conversationCache'

const MAX_UNREAD_COUNT = 100

/** Applies a sent or deleted message, from an event or from the response to one's own change. */
export function applyMessage(
  queryClient: QueryClient,
  message: MessageRead,
  memberId: string,
): void {
  applyMessageToConversation(queryClient, message)
  updateChannel(queryClient, message.channelId, (channel) => {
    if (message.revision <= channel.lastRevision) {
      return channel
    }
    // Only the server knows how a deletion or a missed change affects the unread count.
    if (message.status !== 'visible' || message.revision > channel.lastRevision + 1) {
      return null
    }
    const unreadCount = channel.unreadCount + (message.sender.id === memberId ? 0 : 1)
    return {
      ...channel,
      lastMessage: message,
      lastSequence: message.sequence,
      lastRevision: message.revision,
      unreadCount: Math.min(unreadCount, MAX_UNREAD_COUNT),
    }
  })
}

export function applyChannelState(queryClient: QueryClient, state: ChannelRead): void {
  updateChannel(queryClient, state.id, (channel) => {
    const isOutdated =
      state.lastRevision < channel.lastRevision || state.lastReadSequence < channel.lastReadSequence
    return isOutdated ? null : state
  })
}

/** `update` returns null if it cannot derive the channel's state, which refetches the list. */
function updateChannel(
  queryClient: QueryClient,
  channelId: string,
  update: (channel: ChannelRead) => ChannelRead | null,
): void {
  const queryKey = listChannelsQueryKey()
  const { data: channels = [], fetchStatus } =
    queryClient.getQueryState<ChannelRead[]>(queryKey) ?? {}
  const channel = channels.find(({ id }) => id === channelId)
  const updated = channel && update(channel)
  if (updated && updated !== channel) {
    const hasNewMessage = updated.lastMessage?.id !== channel.lastMessage?.id
    queryClient.setQueryData(
      queryKey,
      hasNewMessage
        ? [updated, ...channels.filter((other) => other !== channel)]
        : channels.map((other) => (other === channel ? updated : other)),
    )
  }
  if (!updated || fetchStatus === 'fetching') {
    invalidateAfterFetch(queryClient, { queryKey })
  }
}
