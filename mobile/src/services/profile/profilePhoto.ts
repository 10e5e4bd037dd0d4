import { randomUUID } from 'expo-crypto'

import { setProfilePhoto } from '../../api/generated/sdk.gen'
import type { FileStore } from '../../device/fileStore'
import type { AppServices } from '../appServices'
import type { OutboxOperation } from '../outbox/types'
import { uploadFile } from '../uploads'
import { applyMembershipChange } from './membership'

const GROUP_ID = 'profile-photo'

function getFileName(mediaId: string): string {
  return `profile-${mediaId}.jpg`
}

export function getQueuedPhotoUri(fileStore: FileStore, mediaId: string): string {
  return fileStore.getFileUri('outbox', getFileName(mediaId))
}

export const profilePhotoOperation: OutboxOperation<{ mediaId: string }> = {
  kind: 'profilePhoto',
  async send({ mediaId }, { services, signal, reportProgress }) {
    const { fileStore } = services.device
    // The file is deleted last, so without it an earlier attempt has already finished.
    if (!fileStore.listFileNames('outbox').includes(getFileName(mediaId))) {
      return
    }
    const uri = getQueuedPhotoUri(fileStore, mediaId)
    await uploadFile(fileStore, { mediaId, purpose: 'profile', uri, signal, reportProgress })
    const { data: person } = await setProfilePhoto({ body: { mediaId }, signal })
    await applyMembershipChange(services.session, person)
    fileStore.deleteFile(uri)
  },
}

/** Queues the picked photo at `uri`, in place of any that is still waiting. */
export async function queueProfilePhoto(services: AppServices, uri: string): Promise<void> {
  const mediaId = randomUUID()
  await services.device.fileStore.keepFile(uri, getFileName(mediaId))
  await discardQueuedProfilePhoto(services)
  await services.outbox.enqueue(profilePhotoOperation, {
    id: mediaId,
    groupId: GROUP_ID,
    payload: { mediaId },
  })
}

export async function discardQueuedProfilePhoto({ device, outbox }: AppServices): Promise<void> {
  for (const { id, payload } of outbox.listEntries(profilePhotoOperation)) {
    await outbox.remove(id)
    device.fileStore.deleteFile(getQueuedPhotoUri(device.fileStore, payload.mediaId))
  }
}
