import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ChannelRead } from '../../api/generated/types.gen'
import { Card } from '../../components/Card'
import { IconButton } from '../../components/IconButton'
import { ListScaffold } from '../../components/layouts/ListScaffold'
import { ActionSheet } from '../../components/overlays/ActionSheet'
import { SearchField } from '../../components/SearchField'
import { NoResultsView } from '../../components/states/EmptyView'
import { useChannels } from '../../hooks/chat/channels'
import { usePendingMessages } from '../../hooks/chat/messages'
import { useMembership } from '../../hooks/useMembership'
import { includesSearch } from '../../utils/text'
import { ChannelRow } from './ChannelRow'
import { UndeliverableMessages } from './UndeliverableMessages'

export function ChannelsScreen() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { isLeader } = useMembership()
  const query = useChannels()
  const pendingEntries = usePendingMessages()
  const [search, setSearch] = useState('')
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  function renderChannel(channel: ChannelRead) {
    const entries = pendingEntries.filter(({ payload }) => payload.channelId === channel.id)
    const entry = entries.find(({ status }) => status === 'failed') ?? entries.at(0)
    return (
      <Card isFlush>
        <ChannelRow channel={channel} unsentStatus={entry?.status} />
      </Card>
    )
  }

  return (
    <>
      <ListScaffold
        title={t('tabs.Chat')}
        offlineMessage={t('chat.offline')}
        actions={
          <IconButton
            icon="add"
            variant="primary"
            accessibilityLabel={t('chat.newChat')}
            requiresConnection
            onPress={() => (isLeader ? setIsMenuOpen(true) : navigate('NewDirectMessage'))}
          />
        }
        query={{ ...query, data: query.data?.filter(({ name }) => includesSearch(name, search)) }}
        header={
          <>
            <SearchField label={t('chat.searchChats')} value={search} onChangeText={setSearch} />
            {query.data && <UndeliverableMessages channels={query.data} entries={pendingEntries} />}
          </>
        }
        renderItem={renderChannel}
        // Everyone is in the church-wide channel, so only a search empties the list.
        empty={<NoResultsView onClear={() => setSearch('')} />}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={t('chat.newChat')}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: t('chat.newMessage'),
            description: t('chat.newMessageHint'),
            icon: 'chatbubble',
            onPress: () => navigate('NewDirectMessage'),
          },
          {
            label: t('chat.newChannel'),
            description: t('chat.newChannelHint'),
            icon: 'people',
            onPress: () => navigate('NewChannel'),
          },
        ]}
      />
    </>
  )
}
