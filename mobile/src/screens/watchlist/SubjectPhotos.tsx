import { clsx } from 'clsx'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'

import type { SubjectPhotoRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Icon } from '../../components/Icon'
import { PhotoViewer } from '../../components/overlays/PhotoViewer'
import { RemoteImage } from '../../components/RemoteImage'

interface SubjectPhotosProps {
  photos: SubjectPhotoRead[]
  /** Refetches the subject if its photo URLs may have expired. */
  renewUrls: () => void
  refetchSubject: () => Promise<unknown>
}

/** The first photo large and the others as thumbnails. Each opens full screen. */
export function SubjectPhotos({ photos, renewUrls, refetchSubject }: SubjectPhotosProps) {
  const { t } = useTranslation()
  const [openId, setOpenId] = useState<string | null>(null)
  const [failedUrls, setFailedUrls] = useState<string[]>([])

  async function reloadPhotos(): Promise<void> {
    await refetchSubject()
    setFailedUrls([])
  }

  function openPhoto(photoId: string): void {
    renewUrls()
    setOpenId(photoId)
  }

  function handleLoadError(url: string): void {
    setFailedUrls((urls) => [...urls, url])
    renewUrls()
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map(({ id, url }, index) => {
        const hasFailed = failedUrls.includes(url)
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={
              hasFailed ? t('watchlist.reloadPhoto') : t('photos.open', { number: index + 1 })
            }
            onPress={() => (hasFailed ? reloadPhotos() : openPhoto(id))}
            className={clsx(
              'items-center justify-center gap-1 overflow-hidden rounded-input bg-neutral-fill active:opacity-70',
              index === 0 ? 'h-60 w-full' : 'h-[72px] w-[72px]',
            )}
          >
            {hasFailed ? (
              <>
                <Icon name="refresh" size={26} color="secondary" />
                {index === 0 && <AppText color="secondary">{t('watchlist.reloadPhoto')}</AppText>}
              </>
            ) : (
              <RemoteImage
                path={url}
                cachePolicy="none"
                contentFit={index === 0 ? 'contain' : 'cover'}
                onError={() => handleLoadError(url)}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Pressable>
        )
      })}
      <PhotoViewer
        path={photos.find(({ id }) => id === openId)?.url ?? null}
        cachePolicy="none"
        onClose={() => setOpenId(null)}
      />
    </View>
  )
}
