import { randomUUID } from 'expo-crypto'

import { emitClientEvent } from '../../api/socket'
import type { PickedPhoto } from '../../device/photoPicker'
import type { AppServices } from '../appServices'
import type { OutboxOperation } from '../outbox/types'
import { uploadFile } from '../uploads'
import { applyMessage } from './channelCache'

export interface PendingMessage {
  id: string
  channelId: string
  body: string
  photo: { mediaId: string; width: number; height: number } | null
}

export const SEND_MESSAGE: OutboxOperation<PendingMessage> = {
  kind: 'chat.sendMessage',
  async send({ photo, ...message }, { services, signal, reportProgress }) {
    const uri = getPendingPhotoUri(services, photo)
    // The file is gone if the app was killed just after the server acknowledged the message.
    if (photo && uri) {
      const upload = { mediaId: photo.mediaId, uri, signal, reportProgress }
      await uploadFile(services.device.fileStore, { ...upload, purpose: 'chat' })
    }
    if (signal.aborted) {
      return
    }
    const request = { ...message, photoId: photo?.mediaId }
    const sentMessage = await emitClientEvent(services.socket, 'message:send', request)
    applyMessage(services.queryClient, sentMessage, sentMessage.sender.id)
    deletePendingPhoto(services, photo)
  },
}

export const CHAT_OPERATIONS: OutboxOperation<never>[] = [SEND_MESSAGE]

export function enqueueText(services: AppServices, channelId: string, body: string): Promise<void> {
  return enqueueMessage(services, { id: randomUUID(), channelId, body, photo: null })
}

export async function enqueuePhoto(
  services: AppServices,
  channelId: string,
  { uri, width, height }: PickedPhoto,
): Promise<void> {
  const photo = { mediaId: randomUUID(), width, height }
  await services.device.fileStore.keepFile(uri, getPhotoFileName(photo.mediaId))
  await enqueueMessage(services, { id: randomUUID(), channelId, body: '', photo })
}

export async function discardMessage(
  services: AppServices,
  message: PendingMessage,
): Promise<void> {
  await services.outbox.remove(message.id)
  deletePendingPhoto(services, message.photo)
}

export function getPendingPhotoUri(
  { device: { fileStore } }: AppServices,
  photo: PendingMessage['photo'],
): string | null {
  const name = photo && getPhotoFileName(photo.mediaId)
  return name && fileStore.listFileNames('outbox').includes(name)
    ? fileStore.getFileUri('outbox', name)
    : null
}

function enqueueMessage({ outbox }: AppServices, message: PendingMessage): Promise<void> {
  const groupId = `chat:${message.channelId}`
  return outbox.enqueue(SEND_MESSAGE, { id: message.id, groupId, payload: message })
}

function deletePendingPhoto(services: AppServices, photo: PendingMessage['photo']): void {
  const uri = getPendingPhotoUri(services, photo)
  if (uri) {
    services.device.fileStore.deleteFile(uri)
  }
}

function getPhotoFileName(mediaId: string): string {
  return `chat-${mediaId}.jpg`
}
