import { useNavigation } from '@react-navigation/native'
import { clsx } from 'clsx'
import { t } from 'i18next'
import { Pressable, View } from 'react-native'

import type { ChannelRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Badge, BadgeRow } from '../../components/Badge'
import { CountBadge } from '../../components/CountBadge'
import { Icon } from '../../components/Icon'
import type { PendingEntry } from '../../hooks/chat/messages'
import { useMembership } from '../../hooks/useMembership'
import { useIsNarrow } from '../../theme/fontScale'
import { getFirstName } from '../../utils/text'
import { ChannelIcon } from './ChannelIcon'
import { formatActivityTime } from './chatTime'

interface ChannelRowProps {
  channel: ChannelRead
  /** The status of the member's unsent messages in this channel, if there are any. */
  unsentStatus?: PendingEntry['status']
}

function describeLastMessage({ kind, lastMessage }: ChannelRead, memberId: string): string {
  if (!lastMessage) {
    return t('chat.noMessages')
  }
  if (lastMessage.status !== 'visible') {
    return t(`chat.statuses.${lastMessage.status}`)
  }
  const text = lastMessage.body.replace(/\s+/g, ' ') || t('photos.photo')
  if (lastMessage.sender.id === memberId) {
    return t('chat.preview', { name: t('chat.you'), text })
  }
  const name = getFirstName(lastMessage.sender.name)
  return kind === 'direct' ? text : t('chat.preview', { name, text })
}

export function ChannelRow({ channel, unsentStatus }: ChannelRowProps) {
  const { navigate } = useNavigation()
  const isNarrow = useIsNarrow()
  const { name, unreadCount, isMuted, lastMessage } = channel
  const preview = describeLastMessage(channel, useMembership().id)
  const time = lastMessage && formatActivityTime(lastMessage.sentAt)
  const unsentLabel = unsentStatus && t(`chat.statuses.${unsentStatus}`)
  const isUnread = unreadCount > 0
  const labelParts = [
    name,
    isUnread && t('chat.unreadCount', { count: unreadCount }),
    isMuted && t('chat.muted'),
    unsentLabel,
    preview,
    time,
  ]
  const timeText = (
    <AppText variant="caption" className="ml-auto shrink-0">
      {time}
    </AppText>
  )
  const unreadBadge =
    isUnread &&
    (isMuted ? <Badge label={String(unreadCount)} /> : <CountBadge count={unreadCount} />)

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigate('Conversation', { channelId: channel.id })}
      className={clsx(
        'min-h-16 px-4 py-3 active:opacity-60',
        isNarrow ? 'gap-2' : 'flex-row items-center gap-3',
      )}
    >
      <View className="flex-row items-center gap-2">
        <ChannelIcon channel={channel} />
        {isNarrow && timeText}
        {isNarrow && unreadBadge}
      </View>
      <View className={clsx('gap-0.5', !isNarrow && 'flex-1')}>
        <View className="flex-row items-center gap-1.5">
          <AppText variant="rowTitle" numberOfLines={2} className="shrink">
            {name}
          </AppText>
          {isMuted && <Icon name="notifications-off" size={15} color="secondary" />}
          {!isNarrow && timeText}
        </View>
        <View className="flex-row items-center gap-2">
          <AppText
            variant="secondary"
            color={isUnread ? 'default' : 'secondary'}
            numberOfLines={2}
            className="flex-1"
          >
            {preview}
          </AppText>
          {!isNarrow && unreadBadge}
        </View>
        {unsentLabel && (
          <BadgeRow>
            <Badge label={unsentLabel} tone={unsentStatus === 'failed' ? 'danger' : 'warning'} />
          </BadgeRow>
        )}
      </View>
    </Pressable>
  )
}
