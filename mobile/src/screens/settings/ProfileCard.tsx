import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { PhotoSourceSheet } from '../../components/overlays/PhotoSourceSheet'
import { useCampusNames } from '../../hooks/campuses'
import { useProfilePhotoUpload, useRemoveProfilePhoto } from '../../hooks/settings/profilePhoto'
import { useMembership } from '../../hooks/useMembership'
import { requestConfirmation } from '../../stores/confirmationStore'
import { joinDetails } from '../../utils/text'
import { PhotoUploadStatus } from './PhotoUploadStatus'

export function ProfileCard() {
  const { t } = useTranslation()
  const { name, photoUrl, role, campusIds, church } = useMembership()
  const getCampusNames = useCampusNames()
  const upload = useProfilePhotoUpload()
  const removePhoto = useRemoveProfilePhoto()
  const [isPicking, setIsPicking] = useState(false)

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.photo.removeTitle'),
      message: t('settings.photo.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await removePhoto.perform({})
    }
  }

  return (
    <Card className="gap-3">
      <View className="gap-0.5 py-2">
        <View className="items-center">
          <Avatar person={{ name, photoUrl: upload.queuedUri ?? photoUrl }} size={104} />
        </View>
        <AppText role="heading" variant="heroTitle" className="pt-2.5 text-center">
          {name}
        </AppText>
        <AppText variant="secondary" className="text-center">
          {joinDetails(t(`roles.${role}`), getCampusNames(campusIds))}
        </AppText>
      </View>
      {upload.entry && (
        <PhotoUploadStatus
          entry={upload.entry}
          onRetry={upload.retryUpload}
          onDiscard={upload.discardUpload}
        />
      )}
      {!upload.entry && church.allowProfilePhotos && (
        <Button
          label={t(photoUrl ? 'settings.photo.change' : 'settings.photo.add')}
          variant="tinted"
          icon="camera"
          isCompact
          onPress={() => setIsPicking(true)}
        />
      )}
      {!upload.entry && photoUrl && (
        <Button
          label={t('settings.photo.remove')}
          variant="link"
          isCompact
          requiresConnection
          isBusy={removePhoto.isPending}
          className="-my-2"
          onPress={confirmRemoval}
        />
      )}
      <PhotoSourceSheet
        isVisible={isPicking}
        maxCount={1}
        onPick={([photo]) => upload.queuePhoto(photo.uri)}
        onClose={() => setIsPicking(false)}
      />
    </Card>
  )
}
