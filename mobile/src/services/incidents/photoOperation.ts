import type { AppServices } from '../appServices'
import type { OutboxOperation } from '../outbox/types'
import { uploadFile } from '../uploads'
import { isAwaitingUpload } from './draft'
import { getPhotoUri, readDraft, runWithDraftLock } from './draftStorage'
import { commitDraft, updateAfterReply } from './syncOperation'

interface PhotoPayload {
  draftId: string
  photoId: string
}

/** Uploads a draft's photo. The entry has the photo's id. */
export const PHOTO_OPERATION: OutboxOperation<PhotoPayload> = {
  kind: 'incidentPhoto',
  async send({ draftId, photoId }, context) {
    const { services, signal, reportProgress } = context
    const stored = await runWithDraftLock(() => readDraft(services, draftId))
    const isNeeded = stored?.photos.some((photo) => photo.id === photoId && isAwaitingUpload(photo))
    if (!isNeeded || signal.aborted) {
      return
    }
    await uploadFile(services.device.fileStore, {
      mediaId: photoId,
      purpose: 'incident',
      uri: getPhotoUri(services, photoId),
      signal,
      reportProgress,
    })
    // The server attaches an uploaded photo at the next save.
    await updateAfterReply(draftId, context, (draft) =>
      commitDraft(services, {
        ...draft,
        photos: draft.photos.map((photo) =>
          photo.id === photoId ? { ...photo, isUploaded: true } : photo,
        ),
      }),
    )
  },
}

export function enqueueUpload(
  { outbox }: AppServices,
  draftId: string,
  photoId: string,
): Promise<void> {
  // A group of their own, so that a slow upload does not delay the text.
  const groupId = `${draftId}:photos`
  return outbox.enqueue(PHOTO_OPERATION, { id: photoId, groupId, payload: { draftId, photoId } })
}
