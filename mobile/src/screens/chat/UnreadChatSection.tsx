import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { HomeRead } from '../../api/generated/types.gen'
import { RowGroup } from '../../components/Card'
import { Section } from '../../components/Section'
import { useChannels } from '../../hooks/chat/channels'
import { ChannelRow } from './ChannelRow'

const MAX_SHOWN_CHANNEL_COUNT = 4

export function UnreadChatSection({ home }: { home: HomeRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  // Messages update the channel list live, and do not refetch Home.
  const { data: channels = home.unreadChannels } = useChannels()
  const unreadChannels = channels.filter(({ unreadCount, isMuted }) => unreadCount > 0 && !isMuted)
  if (unreadChannels.length === 0) {
    return null
  }
  return (
    <Section
      title={t('chat.unreadTitle')}
      action={{
        label: t('chat.allChats'),
        onPress: () => navigate('MainTabs', { screen: 'Chat' }),
      }}
    >
      <RowGroup>
        {unreadChannels.slice(0, MAX_SHOWN_CHANNEL_COUNT).map((channel) => (
          <ChannelRow key={channel.id} channel={channel} />
        ))}
      </RowGroup>
    </Section>
  )
}
