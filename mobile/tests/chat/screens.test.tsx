import { focusManager } from '@tanstack/react-query'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { useChatListener } from '../../src/hooks/chat/useChatListener'
import type { ScreenProps } from '../../src/navigation/types'
import { ChannelsScreen } from '../../src/screens/chat/ChannelsScreen'
import { ConversationScreen } from '../../src/screens/chat/ConversationScreen'
import type { AppServices } from '../../src/services/appServices'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'
import { CHANNEL_ID, FakeChatServer, receiveEvent, SELF } from './fakeChatServer'

afterEach(() => act(() => focusManager.setFocused(undefined)))

function LiveConversation(props: ScreenProps<'Conversation'>) {
  useChatListener()
  return <ConversationScreen {...props} />
}

function LiveChannels() {
  useChatListener()
  return <ChannelsScreen />
}

async function openScreen(
  server: FakeChatServer,
  Screen: typeof LiveConversation,
): Promise<AppServices> {
  const services = await signIn(await launchServices())
  server.connect(services)
  renderScreen(services, Screen, { channelId: CHANNEL_ID })
  await screen.findByText('Main Campus')
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0))
  return services
}

function findMessage(body: string) {
  return screen.findByRole('button', { name: new RegExp(`: ${body},`) })
}

test('an event after a missed one fetches the missed message', async () => {
  const server = new FakeChatServer(1)
  const services = await openScreen(server, LiveConversation)
  const [, laterMessage] = server.addMessages(2)

  act(() => receiveEvent(services, 'message:new', laterMessage))

  expect(await findMessage('Message 2')).toBeOnTheScreen()
})

test('the New divider stays after the messages are marked read', async () => {
  const server = new FakeChatServer(3)
  server.lastReadSequence = 2

  await openScreen(server, LiveConversation)

  await waitFor(() => expect(server.lastReadSequence).toBe(3))
  expect(screen.getByText('New')).toBeOnTheScreen()
})

test('a message is marked read only once the app is in the foreground', async () => {
  const server = new FakeChatServer()
  const services = await openScreen(server, LiveConversation)
  act(() => focusManager.setFocused(false))

  act(() => receiveEvent(services, 'message:new', server.addMessage()))
  await findMessage('Message 1')
  expect(services.queryClient.getMutationCache().getAll()).toEqual([])
  act(() => focusManager.setFocused(true))

  await waitFor(() => expect(server.lastReadSequence).toBe(1))
})

test('Retry sends a refused message again', async () => {
  const server = new FakeChatServer(1)
  await openScreen(server, LiveConversation)
  server.beforeStore = async () => ({ code: 'channel_read_only', message: '' })
  fireEvent.changeText(screen.getByLabelText('Message'), 'On my way')
  fireEvent.press(screen.getByRole('button', { name: 'Send' }))
  await screen.findByText('This chat no longer takes new messages.')
  server.beforeStore = async () => {}

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }))

  expect(await screen.findByRole('button', { name: /On my way, sent/ })).toBeOnTheScreen()
})

test('text over the limit stays in the composer and cannot be sent', async () => {
  await openScreen(new FakeChatServer(1), LiveConversation)

  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(4001))

  expect(screen.getByText(/A message can have up to 4,000/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
})

test('the unread count ignores a repeated event and the member’s own message', async () => {
  const server = new FakeChatServer()
  const services = await openScreen(server, LiveChannels)
  const message = server.addMessage()

  act(() => {
    receiveEvent(services, 'message:new', message)
    receiveEvent(services, 'message:new', message)
    receiveEvent(services, 'message:new', server.addMessage({ sender: SELF }))
  })

  expect(await screen.findByLabelText(/^Main Campus, 1 unread, You: Message 2/)).toBeOnTheScreen()
})

test('deleting an unread message lowers the unread count', async () => {
  const server = new FakeChatServer(2)
  const services = await openScreen(server, LiveChannels)

  act(() => receiveEvent(services, 'message:deleted', server.deleteMessage(2)))

  expect(await screen.findByLabelText(/^Main Campus, 1 unread, Message deleted/)).toBeOnTheScreen()
})

test('reading on another phone clears the unread count', async () => {
  const server = new FakeChatServer(2)
  const services = await openScreen(server, LiveChannels)
  server.lastReadSequence = 2

  act(() => receiveEvent(services, 'unread', server.getChannel()))

  expect(await screen.findByLabelText(/^Main Campus, Omar: Message 2/)).toBeOnTheScreen()
})
