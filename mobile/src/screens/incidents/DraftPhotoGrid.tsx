import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Badge } from '../../components/Badge'
import { PhotoGrid } from '../../components/PhotoGrid'
import { ProgressBar } from '../../components/ProgressBar'
import { useDraftFailures } from '../../hooks/incidents/drafts'
import { useOutboxProgress } from '../../hooks/outbox'
import { useAppServices } from '../../hooks/useAppServices'
import type { Draft } from '../../services/incidents/draft'
import { getPhotoUri } from '../../services/incidents/draftStorage'

interface DraftPhotoGridProps {
  draft: Draft
  onAdd?: () => void
  onRemove?: (photoId: string) => void
}

/** A draft's photos, each with the state of its upload. */
export function DraftPhotoGrid({ draft, ...handlers }: DraftPhotoGridProps) {
  const services = useAppServices()
  const { failedPhotoIds } = useDraftFailures()(draft.id)
  const photos = draft.photos.map(({ id, isLocal, isUploaded }, index) => ({
    id,
    path: isLocal ? getPhotoUri(services, id) : `/incidents/${draft.serverId}/photos/${id}`,
    status: !isUploaded && (
      <UploadStatus photoId={id} number={index + 1} hasFailed={failedPhotoIds.includes(id)} />
    ),
  }))
  return <PhotoGrid photos={photos} {...handlers} />
}

interface UploadStatusProps {
  photoId: string
  number: number
  hasFailed: boolean
}

function UploadStatus({ photoId, number, hasFailed }: UploadStatusProps) {
  const { t } = useTranslation()
  const fraction = useOutboxProgress(photoId)
  if (fraction !== undefined) {
    return (
      <ProgressBar fraction={fraction} accessibilityLabel={t('incidents.uploading', { number })} />
    )
  }
  return (
    <View className="items-start">
      <Badge
        tone={hasFailed ? 'danger' : 'warning'}
        label={t(hasFailed ? 'incidents.photoFailed' : 'incidents.photoWaiting')}
      />
    </View>
  )
}
