import { useTranslation } from 'react-i18next'

import type { PhotoSource } from '../../device/photoPicker'
import { MAX_PHOTO_COUNT, type Draft } from '../../services/incidents/draft'
import {
  deleteDraft,
  reopenRefusedDraft,
  retryDraft,
  submitDraft,
  syncDraftNow,
} from '../../services/incidents/draftActions'
import { pickDraftPhotos, removePhoto } from '../../services/incidents/draftPhotos'
import { requestConfirmation } from '../../stores/confirmationStore'
import { useAppServices } from '../useAppServices'

/** Each action rejects if the phone could not store it. */
export function useDraftActions({ id, photos }: Draft) {
  const { t } = useTranslation()
  const services = useAppServices()

  // The camera saves no copy to the library, so the draft may hold the only one.
  async function confirmPhotoRemoval(photoId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('incidents.removePhotoTitle'),
      message: t('incidents.removePhotoMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await removePhoto(services, id, photoId)
    }
  }

  return {
    submitDraft: () => submitDraft(services, id),
    reopenDraft: () => reopenRefusedDraft(services, id),
    deleteDraft: () => deleteDraft(services, id),
    retryDraft: () => retryDraft(services, id),
    syncDraft: () => syncDraftNow(services, id),
    confirmPhotoRemoval,
    pickPhotos: (source: PhotoSource) =>
      pickDraftPhotos(services, id, source, MAX_PHOTO_COUNT - photos.length),
  }
}
