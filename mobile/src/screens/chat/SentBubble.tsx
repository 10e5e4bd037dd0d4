import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { MessageRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { Icon } from '../../components/Icon'
import { useMembership } from '../../hooks/useMembership'
import { Bubble } from './Bubble'
import { formatMessageTime } from './chatTime'
import type { MessageHandlers } from './useMessageOverlays'

interface SentBubbleProps {
  message: MessageRead
  showsSenderName: boolean
  handlers: MessageHandlers
}

export function SentBubble({ message, showsSenderName, handlers }: SentBubbleProps) {
  const { t } = useTranslation()
  const { sender, body, photo, status } = message
  const isOwn = sender.id === useMembership().id
  const time = formatMessageTime(message.sentAt)
  const text = body || t('photos.photo')
  return (
    <View className={clsx('flex-row items-end gap-2', isOwn && 'justify-end')}>
      {!isOwn && <Avatar person={sender} size={32} />}
      {status === 'visible' ? (
        <Bubble
          isOwn={isOwn}
          senderName={showsSenderName && !isOwn ? sender.name : undefined}
          body={body}
          photo={photo && { ...photo, path: photo.url }}
          status={time}
          statusIcon={isOwn ? 'checkmark' : undefined}
          accessibilityLabel={t('chat.messageLabel', {
            name: isOwn ? t('chat.you') : sender.name,
            text,
            status: isOwn ? t('chat.sentAt', { time }) : time,
          })}
          onOpenActions={() => handlers.openActions(message)}
          onOpenPhoto={handlers.openPhoto}
        />
      ) : (
        <View className="shrink flex-row items-center gap-1.5 rounded-card bg-neutral-fill px-3.5 py-2">
          <Icon name="ban" size={15} color="neutral" />
          <AppText variant="secondary" color="neutral" className="shrink">
            {t(`chat.statuses.${status}`)}
          </AppText>
        </View>
      )}
    </View>
  )
}
