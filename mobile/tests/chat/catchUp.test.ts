import { dehydrate, QueryObserver } from '@tanstack/react-query'
import { waitFor } from '@testing-library/react-native'

import type { AppServices } from '../../src/services/appServices'
import {
  type Conversation,
  createConversation,
  getReadableSequence,
  mergeLiveMessage,
  prependPage,
} from '../../src/services/chat/conversation'
import {
  applyMessageToConversation,
  buildConversationOptions,
  getConversation,
  loadOlderMessages,
  removeOtherConversations,
} from '../../src/services/chat/conversationCache'
import { fakeServer, matchPath } from '../support/fakeServer'
import { launchServices, signIn } from '../support/services'
import { buildMessage, CHANNEL_ID, FakeChatServer, SELF } from './fakeChatServer'

function syncConversation(services: AppServices): Promise<Conversation> {
  return services.queryClient.fetchQuery(buildConversationOptions(services, CHANNEL_ID))
}

async function loadConversation(messageCount: number) {
  const server = new FakeChatServer(messageCount)
  const services = await signIn(await launchServices())
  server.connect(services)
  await syncConversation(services)
  return { server, services, queryClient: services.queryClient }
}

function buildConversation(sequence: number): Conversation {
  const items = [buildMessage(sequence)]
  return createConversation({ items, nextCursor: null, revision: sequence })
}

test('catch-up applies missed sends and deletions across several pages', async () => {
  const { server, services } = await loadConversation(3)
  server.addMessages(150)
  server.deleteMessage(2)

  expect((await syncConversation(services)).messages).toEqual(server.messages)
})

test('a message after a gap does not move the cursor past the gap', async () => {
  const { server, services, queryClient } = await loadConversation(3)
  const [, laterMessage] = server.addMessages(2)

  applyMessageToConversation(queryClient, laterMessage)

  expect((await syncConversation(services)).messages).toEqual(server.messages)
})

test('a message that arrives during a prefetch shows in the conversation that then opens', async () => {
  const server = new FakeChatServer()
  const services = await signIn(await launchServices())
  const { queryClient } = services
  const options = buildConversationOptions(services, CHANNEL_ID)
  server.connect(services)
  fakeServer
    .onGet(matchPath(`/channels/${CHANNEL_ID}/messages`))
    .reply(200, { items: [], nextCursor: null, revision: 0 })

  void queryClient.prefetchQuery(options)
  applyMessageToConversation(queryClient, server.addMessage())
  const observer = new QueryObserver(queryClient, options)
  const unsubscribe = observer.subscribe(() => {})

  await waitFor(() => expect(observer.getCurrentResult().data?.messages).toEqual(server.messages))
  unsubscribe()
})

test('a conversation that is far behind restarts from the newest page', async () => {
  const { server, services } = await loadConversation(3)
  server.addMessages(1000)

  expect((await syncConversation(services)).messages).toEqual(server.messages.slice(-40))
})

test('a conversation that is ahead of a restored server restarts from the newest page', async () => {
  const { services } = await loadConversation(5)
  const restoredServer = new FakeChatServer(2)
  restoredServer.connect(services)

  expect((await syncConversation(services)).messages).toEqual(restoredServer.messages)
})

test('older pages load without a hole while the persisted copy stays one page', async () => {
  const { server, queryClient } = await loadConversation(100)

  await loadOlderMessages(queryClient, CHANNEL_ID)
  await loadOlderMessages(queryClient, CHANNEL_ID)

  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ meta }) => Boolean(meta?.isPersisted),
  })
  expect(getConversation(queryClient, CHANNEL_ID)?.messages).toEqual(server.messages)
  expect(queries).toMatchObject([{ state: { data: { messages: server.messages.slice(-40) } } }])
})

test('the history of a channel that the member has left is deleted', async () => {
  const { queryClient } = await loadConversation(3)

  removeOtherConversations(queryClient, ['another-channel'])

  expect(getConversation(queryClient, CHANNEL_ID)).toBeUndefined()
})

test('a late copy of a send does not restore a deleted message', () => {
  const tombstone = buildMessage(1, { status: 'deleted', body: '', revision: 2 })
  const conversation = mergeLiveMessage(buildConversation(1), tombstone)

  expect(mergeLiveMessage(conversation, buildMessage(1)).messages).toEqual([tombstone])
})

test('the deletion of a message that is not loaded adds no row', () => {
  const tombstone = buildMessage(1, { status: 'deleted', body: '', revision: 51 })

  expect(mergeLiveMessage(buildConversation(50), tombstone)).toMatchObject({
    messages: [{ sequence: 50 }],
    revision: 51,
  })
})

test('a page older than the cursor moves the cursor back to its snapshot', () => {
  const page = { items: [buildMessage(49)], nextCursor: null, revision: 50 }

  expect(prependPage({ ...buildConversation(50), revision: 51 }, page).revision).toBe(50)
})

test('the read marker stops before a missing message', () => {
  const conversation = mergeLiveMessage(buildConversation(1), buildMessage(3))

  expect(getReadableSequence(conversation, SELF.id)).toBe(1)
})
