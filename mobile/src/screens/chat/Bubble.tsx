import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'

import { AppText } from '../../components/AppText'
import { Icon, type IconName } from '../../components/Icon'
import { RemoteImage } from '../../components/RemoteImage'
import { useIsNarrow } from '../../theme/fontScale'
import { openWebLink, splitLinks } from '../../utils/webLinks'

export interface BubblePhoto {
  path: string
  width: number | null
  height: number | null
}

interface BubbleProps {
  isOwn: boolean
  /** Shown above the text. */
  senderName?: string
  body: string
  photo: BubblePhoto | null
  /** The time, or what an unsent message is waiting for. */
  status: string
  statusIcon?: IconName
  accessibilityLabel: string
  onOpenActions: () => void
  onOpenPhoto: (path: string) => void
}

const MIN_ASPECT_RATIO = 0.75
const MAX_ASPECT_RATIO = 2

/** The size is known before the photo loads, so the list does not jump. */
function getAspectRatio({ width, height }: BubblePhoto): number {
  const ratio = width && height ? width / height : 1
  return Math.min(Math.max(ratio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO)
}

/** Its background is the button for its actions, so links and the photo are not nested in it. */
export function Bubble({ isOwn, senderName, body, photo, onOpenActions, ...props }: BubbleProps) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const parts = splitLinks(body)
  const hasLinks = parts.some(({ url }) => url)
  const statusColor = isOwn ? 'white' : 'secondary'
  return (
    <View
      className={clsx(
        'shrink gap-0.5 px-3.5 pb-2 pt-2.5',
        isNarrow ? 'max-w-[90%]' : 'max-w-[80%]',
        photo && 'w-64',
      )}
    >
      <Pressable
        role="button"
        aria-label={props.accessibilityLabel}
        accessibilityHint={t('chat.actionsHint')}
        onPress={onOpenActions}
        className={clsx(
          'absolute inset-0 rounded-t-card active:opacity-80',
          isOwn
            ? 'rounded-bl-card rounded-br-md bg-primary'
            : 'rounded-bl-md rounded-br-card border border-card-edge bg-card',
        )}
      />
      {senderName && (
        <View aria-hidden style={styles.ignoresTouches}>
          <AppText variant="label" color="link">
            {senderName}
          </AppText>
        </View>
      )}
      {photo && (
        <Pressable
          role="button"
          aria-label={t('chat.openPhoto')}
          onPress={() => props.onOpenPhoto(photo.path)}
          onLongPress={onOpenActions}
          className="-mx-1 my-0.5 overflow-hidden rounded-badge bg-neutral-fill active:opacity-80"
          style={{ aspectRatio: getAspectRatio(photo) }}
        >
          <RemoteImage
            path={photo.path}
            accessibilityLabel={t('photos.photo')}
            cachePolicy="memory-disk"
            style={StyleSheet.absoluteFill}
          />
        </Pressable>
      )}
      {body !== '' && (
        <View aria-hidden={!hasLinks} style={hasLinks ? undefined : styles.ignoresTouches}>
          <AppText
            color={isOwn ? 'white' : 'default'}
            onLongPress={hasLinks ? onOpenActions : undefined}
          >
            {parts.map(({ text, url }, index) =>
              url ? (
                <AppText
                  key={index}
                  role="link"
                  color={isOwn ? 'white' : 'link'}
                  className="underline"
                  onPress={() => openWebLink(url)}
                  onLongPress={onOpenActions}
                >
                  {text}
                </AppText>
              ) : (
                text
              ),
            )}
          </AppText>
        </View>
      )}
      <View
        aria-hidden
        className="flex-row items-center justify-end gap-1"
        style={styles.ignoresTouches}
      >
        {props.statusIcon && <Icon name={props.statusIcon} size={14} color={statusColor} />}
        <AppText variant="caption" color={statusColor} className="shrink">
          {props.status}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({ ignoresTouches: { pointerEvents: 'none' } })
