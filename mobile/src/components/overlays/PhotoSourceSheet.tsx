import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '../../device/DeviceServices'
import type { PhotoSource, PickedPhoto } from '../../device/photoPicker'
import { showErrorToast } from '../../utils/toasts'
import { ActionSheet } from './ActionSheet'

interface PhotoSourceSheetProps {
  isVisible: boolean
  maxCount: number
  /** Not called if the user cancels. A rejection is shown as a toast. */
  onPick: (photos: PickedPhoto[]) => Promise<void> | void
  onClose: () => void
}

/** Offers the camera and the photo library. */
export function PhotoSourceSheet({ isVisible, maxCount, onPick, onClose }: PhotoSourceSheetProps) {
  const { t } = useTranslation()
  const { photoPicker } = useDeviceServices()

  async function pickPhotos(source: PhotoSource): Promise<void> {
    try {
      const photos = await photoPicker.pickPhotos(source, maxCount)
      if (photos.length > 0) {
        await onPick(photos)
      }
    } catch (error) {
      showErrorToast(error)
    }
  }

  return (
    <ActionSheet
      isVisible={isVisible}
      title={t('photos.add')}
      onClose={onClose}
      actions={[
        { label: t('photos.take'), icon: 'camera', onPress: () => pickPhotos('camera') },
        { label: t('photos.choose'), icon: 'images', onPress: () => pickPhotos('library') },
      ]}
    />
  )
}
