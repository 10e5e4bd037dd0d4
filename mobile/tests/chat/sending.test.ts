import { waitFor } from '@testing-library/react-native'

import type { FakeState } from '../../dev/fakes'
import { emitClientEvent } from '../../src/api/socket'
import type { AppServices } from '../../src/services/appServices'
import {
  discardMessage,
  enqueuePhoto,
  enqueueText,
  SEND_MESSAGE,
} from '../../src/services/chat/outboxOperations'
import { fakeServer, matchPath } from '../support/fakeServer'
import { launchServices, signIn } from '../support/services'
import { CHANNEL_ID, FakeChatServer } from './fakeChatServer'

const PHOTO = { uri: 'data:image/jpeg;base64,AAAA', width: 800, height: 600 }

function listEntries({ outbox }: AppServices) {
  return outbox.listEntries(SEND_MESSAGE)
}

function listBodies(server: FakeChatServer): string[] {
  return server.messages.map(({ body }) => body)
}

async function launchConnected(server: FakeChatServer, state = {}): Promise<AppServices> {
  const services = await signIn(await launchServices(state))
  server.connect(services)
  return services
}

async function restartAndReconnect(
  previous: AppServices,
  server: FakeChatServer,
  state: FakeState,
) {
  await waitFor(() => expect(listEntries(previous)[0].errorCode).toBe('unreachable'))
  previous.outbox.unload()
  const services = await launchServices(state)
  expect(listEntries(services)).toMatchObject([{ status: 'pending' }])
  server.connect(services)
  services.outbox.retryPending()
  await waitFor(() => expect(listEntries(services)).toEqual([]))
}

test('a message sent offline survives a restart and is delivered once', async () => {
  const state = {}
  const server = new FakeChatServer()
  const services = await signIn(await launchServices(state))
  await enqueueText(services, CHANNEL_ID, 'On my way')

  await restartAndReconnect(services, server, state)

  expect(server.sendRequests).toMatchObject([{ body: 'On my way' }])
})

test('a resend after a lost acknowledgement carries the same id', async () => {
  const state = {}
  const server = new FakeChatServer()
  const services = await launchConnected(server, state)
  server.losesAcknowledgements = true
  await enqueueText(services, CHANNEL_ID, 'On my way')
  await waitFor(() => expect(listEntries(services)[0].errorCode).toBe('unreachable'))
  server.losesAcknowledgements = false

  await restartAndReconnect(services, server, state)

  expect(server.sendRequests.length).toBeGreaterThan(1)
  expect(listBodies(server)).toEqual(['On my way'])
})

test('queued messages keep their order when the first is slow to store', async () => {
  const server = new FakeChatServer()
  const services = await launchConnected(server)
  let finishFirstSend = () => {}
  const firstSend = new Promise<void>((resolve) => (finishFirstSend = resolve))
  server.beforeStore = async ({ body }) => (body === 'Lock the doors' ? firstSend : undefined)

  await enqueueText(services, CHANNEL_ID, 'Lock the doors')
  await enqueueText(services, CHANNEL_ID, 'All clear')
  finishFirstSend()

  await waitFor(() => expect(listBodies(server)).toEqual(['Lock the doors', 'All clear']))
})

test('a refused message is kept and does not hold up the next', async () => {
  const server = new FakeChatServer()
  const services = await launchConnected(server)
  server.beforeStore = async ({ body }) =>
    body === 'Refused' ? { code: 'invalid_input', message: '' } : undefined

  await enqueueText(services, CHANNEL_ID, 'Refused')
  await enqueueText(services, CHANNEL_ID, 'Accepted')

  await waitFor(() => expect(listEntries(services)).toMatchObject([{ status: 'failed' }]))
  expect(listBodies(server)).toEqual(['Accepted'])
})

test('a photo is kept through a failed upload and deleted once its message is sent', async () => {
  const server = new FakeChatServer()
  const services = await launchConnected(server)
  const { fileStore } = services.device
  jest.spyOn(fileStore, 'createFormPart').mockResolvedValue(new Blob())
  fakeServer.onPost(matchPath('/media')).networkErrorOnce()
  fakeServer.onPost(matchPath('/media')).reply(201, {})

  await enqueuePhoto(services, CHANNEL_ID, PHOTO)
  await waitFor(() => expect(listEntries(services)[0].errorCode).toBe('unreachable'))
  const photoId = listEntries(services)[0].payload.photo?.mediaId
  expect(fileStore.listFileNames('outbox')).toHaveLength(1)
  services.outbox.retryPending()

  await waitFor(() => expect(fileStore.listFileNames('outbox')).toEqual([]))
  expect(server.sendRequests).toMatchObject([{ photoId }])
})

test('discarding a photo message deletes its file', async () => {
  const services = await signIn(await launchServices())
  const { fileStore } = services.device
  jest.spyOn(fileStore, 'createFormPart').mockResolvedValue(new Blob())
  fakeServer.onPost(matchPath('/media')).networkError()
  await enqueuePhoto(services, CHANNEL_ID, PHOTO)

  await discardMessage(services, listEntries(services)[0].payload)

  expect(listEntries(services)).toEqual([])
  expect(fileStore.listFileNames('outbox')).toEqual([])
})

test('an event emitted without a connection is refused and not buffered', async () => {
  const { socket } = await launchServices()

  const reply = emitClientEvent(socket, 'join', { channelId: CHANNEL_ID })

  await expect(reply).rejects.toMatchObject({ code: 'unreachable' })
  expect(socket.sendBuffer).toEqual([])
})
