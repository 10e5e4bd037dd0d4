/** Each conversation has two queries: all that is loaded, and a small persisted copy of its end. */
import { type QueryClient, queryOptions } from '@tanstack/react-query'

import { listMessages } from '../../api/generated/sdk.gen'
import type { MessageRead } from '../../api/generated/types.gen'
import { emitClientEvent } from '../../api/socket'
import type { AppServices } from '../appServices'
import { invalidateAfterFetch } from '../queryClient'
import { PERSISTED } from '../queryPersistence'
import {
  type Conversation,
  createConversation,
  keepNewestMessages,
  mergeLiveMessage,
  mergeMessages,
  prependPage,
} from './conversation'

type Dependencies = Pick<AppServices, 'queryClient' | 'socket'>

const LOADED_KEY = 'conversation'
const PERSISTED_KEY = 'recentMessages'
const PAGE_SIZE = 40
// Further behind than this, loading the newest page is quicker than replaying every change.
const MAX_CATCH_UP_PAGE_COUNT = 3

export function getConversation(
  queryClient: QueryClient,
  channelId: string,
): Conversation | undefined {
  return (
    queryClient.getQueryData([LOADED_KEY, channelId]) ??
    queryClient.getQueryData([PERSISTED_KEY, channelId])
  )
}

/** Each fetch is a catch-up: on mount, on return to the foreground, and on invalidation. */
export function buildConversationOptions(services: Dependencies, channelId: string) {
  return queryOptions({
    queryKey: [LOADED_KEY, channelId],
    queryFn: ({ signal }) => syncConversation(services, channelId, signal),
    initialData: () => getConversation(services.queryClient, channelId),
    staleTime: 0,
    // Sharing compares by index, so it would copy every message when a page is prepended.
    structuralSharing: false,
  })
}

function refreshConversation(queryClient: QueryClient, channelId: string): void {
  invalidateAfterFetch(queryClient, { queryKey: [LOADED_KEY, channelId] })
}

export function applyMessageToConversation(queryClient: QueryClient, message: MessageRead): void {
  const conversation = updateConversation(queryClient, message.channelId, (current) =>
    mergeLiveMessage(current, message),
  )
  if (!conversation || conversation.revision < message.revision) {
    refreshConversation(queryClient, message.channelId)
  }
}

export async function loadOlderMessages(
  queryClient: QueryClient,
  channelId: string,
): Promise<void> {
  const firstSequence = getConversation(queryClient, channelId)?.firstSequence
  const { data: page } = await listMessages({
    path: { channel_id: channelId },
    query: { beforeSequence: firstSequence, limit: PAGE_SIZE },
  })
  const current = getConversation(queryClient, channelId)
  if (current && current.firstSequence === firstSequence) {
    storeConversation(queryClient, channelId, prependPage(current, page))
    if (page.revision < current.revision) {
      refreshConversation(queryClient, channelId)
    }
  }
}

/** Deletes the phone's copies of the channels that the member is no longer in. */
export function removeOtherConversations(queryClient: QueryClient, channelIds: string[]): void {
  for (const key of [LOADED_KEY, PERSISTED_KEY]) {
    queryClient.removeQueries({
      queryKey: [key],
      type: 'inactive',
      predicate: ({ queryKey }) => !channelIds.includes(String(queryKey[1])),
    })
  }
}

async function syncConversation(
  { queryClient, socket }: Dependencies,
  channelId: string,
  signal: AbortSignal,
): Promise<Conversation> {
  let conversation = getConversation(queryClient, channelId)
  for (let pageCount = 0; conversation && pageCount < MAX_CATCH_UP_PAGE_COUNT; pageCount++) {
    const request = { channelId, afterRevision: conversation.revision }
    const { items, revision, hasMore } = await emitClientEvent(socket, 'join', request)
    // The server was restored from a backup, so the loaded messages no longer match its own.
    if (revision < request.afterRevision) {
      break
    }
    conversation = updateConversation(queryClient, channelId, (current) =>
      // A page of history may have moved the cursor back during the request.
      mergeMessages(current, items, current.revision < request.afterRevision ? 0 : revision),
    )
    if (conversation && !hasMore) {
      return conversation
    }
  }
  const { data: page } = await listMessages({
    path: { channel_id: channelId },
    query: { limit: PAGE_SIZE },
    signal,
  })
  return storeConversation(queryClient, channelId, createConversation(page))
}

function updateConversation(
  queryClient: QueryClient,
  channelId: string,
  update: (conversation: Conversation) => Conversation,
): Conversation | undefined {
  const conversation = getConversation(queryClient, channelId)
  return conversation && storeConversation(queryClient, channelId, update(conversation))
}

function storeConversation(
  queryClient: QueryClient,
  channelId: string,
  conversation: Conversation,
): Conversation {
  queryClient.setQueryDefaults([PERSISTED_KEY], { ...PERSISTED, structuralSharing: false })
  queryClient.setQueryData([PERSISTED_KEY, channelId], keepNewestMessages(conversation, PAGE_SIZE))
  if (queryClient.getQueryState([LOADED_KEY, channelId])) {
    queryClient.setQueryData([LOADED_KEY, channelId], conversation)
  }
  return conversation
}
