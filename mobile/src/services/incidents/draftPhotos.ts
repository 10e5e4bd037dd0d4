import { randomUUID } from 'expo-crypto'

import type { PhotoSource, PickedPhoto } from '../../device/photoPicker'
import type { AppServices } from '../appServices'
import { getPhotoFileName, isAwaitingUpload, MAX_PHOTO_COUNT } from './draft'
import { updateDraft } from './draftActions'
import { deletePhotoFiles } from './draftStorage'
import { enqueueUpload } from './photoOperation'
import { commitDraft } from './syncOperation'

// Holds the draft's id while the picker is open for it.
const PICKER_TARGET_KEY = 'incidentPickerTarget'

export async function pickDraftPhotos(
  services: AppServices,
  draftId: string,
  source: PhotoSource,
  maxCount: number,
): Promise<void> {
  const { device, storage } = services
  await storage.durable.write(PICKER_TARGET_KEY, draftId)
  try {
    await addPhotos(services, draftId, await device.photoPicker.pickPhotos(source, maxCount))
  } finally {
    await storage.durable.remove(PICKER_TARGET_KEY)
  }
}

/** Returns, once, the id of the draft whose picker was open when the app was killed. */
export async function takeInterruptedDraftId({ storage }: AppServices): Promise<string | null> {
  const draftId = await storage.durable.read<string>(PICKER_TARGET_KEY)
  await storage.durable.remove(PICKER_TARGET_KEY)
  return draftId
}

export async function recoverDraftPhotos(services: AppServices, draftId: string): Promise<void> {
  await addPhotos(services, draftId, await services.device.photoPicker.recoverPhotos())
}

/** A submitted report gives up only a photo that still delays it: otherwise it may be filed. */
export function removePhoto(
  services: AppServices,
  draftId: string,
  photoId: string,
): Promise<void> {
  return updateDraft(services, draftId, async (draft) => {
    const photo = draft.photos.find(({ id }) => id === photoId)
    if (photo && (draft.intent === 'save' || isAwaitingUpload(photo))) {
      const photos = draft.photos.filter(({ id }) => id !== photoId)
      await commitDraft(services, { ...draft, photos })
      await services.outbox.remove(photoId)
      deletePhotoFiles(services, [photo])
    }
  })
}

async function addPhotos(
  services: AppServices,
  draftId: string,
  pickedPhotos: PickedPhoto[],
): Promise<void> {
  const { fileStore } = services.device
  for (const { uri } of pickedPhotos) {
    await updateDraft(services, draftId, async (draft) => {
      if (draft.intent !== 'save' || draft.photos.length >= MAX_PHOTO_COUNT) {
        return fileStore.deleteFile(uri)
      }
      const photo = { id: randomUUID(), isLocal: true, isUploaded: false }
      await fileStore.keepFile(uri, getPhotoFileName(photo.id))
      await enqueueUpload(services, draftId, photo.id)
      await commitDraft(services, { ...draft, photos: [...draft.photos, photo] })
    })
  }
}
