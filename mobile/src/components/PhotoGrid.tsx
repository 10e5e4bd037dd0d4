import { clsx } from 'clsx'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'

import { useIsNarrow } from '../theme/fontScale'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { PhotoViewer } from './overlays/PhotoViewer'
import { RemoteImage } from './RemoteImage'

export interface GridPhoto {
  id: string
  /** As `RemoteImage` takes it. */
  path: string
  /** Drawn along the bottom edge, such as an upload's progress. */
  status?: ReactNode
}

interface PhotoGridProps {
  photos: GridPhoto[]
  cachePolicy?: 'none' | 'memory'
  onAdd?: () => void
  onRemove?: (photoId: string) => void
}

/** Thumbnails that open full screen. With `onAdd` and `onRemove` it edits the set. */
export function PhotoGrid({ photos, cachePolicy = 'memory', onAdd, onRemove }: PhotoGridProps) {
  const { t } = useTranslation()
  const [openPath, setOpenPath] = useState<string | null>(null)
  const tileClasses = clsx(
    'overflow-hidden rounded-input active:opacity-70',
    useIsNarrow() ? 'h-44 w-44' : 'h-24 w-24',
  )
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <Pressable
            role="button"
            aria-label={t('photos.open', { number: index + 1 })}
            onPress={() => setOpenPath(photo.path)}
            className={`${tileClasses} bg-neutral-fill`}
          >
            <RemoteImage
              path={photo.path}
              cachePolicy={cachePolicy}
              style={StyleSheet.absoluteFill}
            />
          </Pressable>
          {photo.status ? (
            <View className="absolute inset-x-1.5 bottom-1.5">{photo.status}</View>
          ) : null}
          {onRemove && (
            <Pressable
              role="button"
              aria-label={t('photos.remove', { number: index + 1 })}
              onPress={() => onRemove(photo.id)}
              className="absolute right-0 top-0 h-12 w-12 items-end p-1 active:opacity-70"
            >
              <View className="h-7 w-7 items-center justify-center rounded-full bg-scrim">
                <Icon name="close" size={18} color="white" />
              </View>
            </Pressable>
          )}
        </View>
      ))}
      {onAdd && (
        <Pressable
          role="button"
          onPress={() => onAdd()}
          className={`${tileClasses} items-center justify-center gap-1 bg-info-fill`}
        >
          <Icon name="camera" size={24} color="info" />
          <AppText variant="badge" color="info" maxFontSizeMultiplier={1.4}>
            {t('photos.add')}
          </AppText>
        </Pressable>
      )}
      <PhotoViewer path={openPath} cachePolicy={cachePolicy} onClose={() => setOpenPath(null)} />
    </View>
  )
}
