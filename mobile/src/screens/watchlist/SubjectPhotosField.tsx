import { useState } from 'react'
import { type UseFormReturn, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { SubjectPhotoRead } from '../../api/generated/types.gen'
import { Field } from '../../components/forms/Field'
import { PhotoSourceSheet } from '../../components/overlays/PhotoSourceSheet'
import { PhotoGrid } from '../../components/PhotoGrid'
import type { PickedPhoto } from '../../device/photoPicker'
import { useSubject } from '../../hooks/watchlist/subjects'
import { MAX_PHOTO_COUNT, type SubjectFormInput, type SubjectFormValues } from './subjectForm'

interface SubjectPhotosFieldProps {
  form: UseFormReturn<SubjectFormInput, unknown, SubjectFormValues>
  /** It may be called after this field has unmounted: Android's picker locks the watchlist. */
  onPick: (photos: PickedPhoto[]) => Promise<void>
  savedPhotos?: SubjectPhotoRead[]
}

export function SubjectPhotosField({ form, onPick, savedPhotos = [] }: SubjectPhotosFieldProps) {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const [addedPhotos, removedPhotoIds] = useWatch({
    control: form.control,
    name: ['addedPhotos', 'removedPhotoIds'],
  })
  const photos = [
    ...savedPhotos
      .filter(({ id }) => !addedPhotos.some((photo) => photo.id === id))
      .filter(({ id }) => !removedPhotoIds.includes(id))
      .map(({ id, url }) => ({ id, path: url })),
    ...addedPhotos.map(({ id, dataUrl }) => ({ id, path: dataUrl })),
  ]

  function removePhoto(photoId: string): void {
    const options = { shouldDirty: true }
    const remainingPhotos = addedPhotos.filter(({ id }) => id !== photoId)
    form.setValue('addedPhotos', remainingPhotos, options)
    if (savedPhotos.some(({ id }) => id === photoId)) {
      form.setValue('removedPhotoIds', [...removedPhotoIds, photoId], options)
    }
  }

  return (
    <Field
      label={t('watchlist.form.photos')}
      hint={t('watchlist.form.photosHint', { count: MAX_PHOTO_COUNT })}
    >
      <PhotoGrid
        photos={photos}
        cachePolicy="none"
        onAdd={photos.length < MAX_PHOTO_COUNT ? () => setIsSheetOpen(true) : undefined}
        onRemove={removePhoto}
      />
      <PhotoSourceSheet
        isVisible={isSheetOpen}
        maxCount={MAX_PHOTO_COUNT - photos.length}
        onPick={onPick}
        onClose={() => setIsSheetOpen(false)}
      />
    </Field>
  )
}

/** The field of a subject that exists, with the photos that it already has. */
export function SavedSubjectPhotosField({
  subjectId,
  ...field
}: SubjectPhotosFieldProps & { subjectId: string }) {
  return <SubjectPhotosField {...field} savedPhotos={useSubject(subjectId).data?.photos} />
}
