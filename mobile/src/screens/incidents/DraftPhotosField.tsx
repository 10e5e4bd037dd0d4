import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Field } from '../../components/forms/Field'
import { ActionSheet } from '../../components/overlays/ActionSheet'
import type { PhotoSource } from '../../device/photoPicker'
import { useDraftActions } from '../../hooks/incidents/useDraftActions'
import { type Draft, MAX_PHOTO_COUNT } from '../../services/incidents/draft'
import { showErrorToast } from '../../utils/toasts'
import { DraftPhotoGrid } from './DraftPhotoGrid'
import { PhotoFailureNotices } from './PhotoFailureNotices'

interface DraftPhotosFieldProps {
  draft: Draft
  isAdding: boolean
  onAdd: (source: PhotoSource) => void
}

export function DraftPhotosField({ draft, isAdding, onAdd }: DraftPhotosFieldProps) {
  const { t } = useTranslation()
  const { confirmPhotoRemoval } = useDraftActions(draft)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const count = draft.photos.length
  const countText = t('incidents.fields.photoCount', { count, limit: MAX_PHOTO_COUNT })

  return (
    <Field
      label={t('incidents.fields.optional', { label: t('incidents.fields.photos') })}
      hint={isAdding ? t('incidents.preparingPhotos') : countText}
    >
      <DraftPhotoGrid
        draft={draft}
        onAdd={count < MAX_PHOTO_COUNT && !isAdding ? () => setIsSheetOpen(true) : undefined}
        onRemove={(photoId) => confirmPhotoRemoval(photoId).catch(showErrorToast)}
      />
      <PhotoFailureNotices draft={draft} />
      <ActionSheet
        isVisible={isSheetOpen}
        title={t('photos.add')}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          { label: t('photos.take'), icon: 'camera', onPress: () => onAdd('camera') },
          { label: t('photos.choose'), icon: 'images', onPress: () => onAdd('library') },
        ]}
      />
    </Field>
  )
}
