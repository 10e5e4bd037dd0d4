import { useNavigation } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ChannelRead } from '../../api/generated/types.gen'
import { IconButton } from '../../components/IconButton'
import { KeyboardScrollView } from '../../components/layouts/KeyboardScrollView'
import { QueryGate } from '../../components/layouts/QueryGate'
import { ScreenFrame } from '../../components/layouts/ScreenFrame'
import { Notice } from '../../components/Notice'
import { EmptyView } from '../../components/states/EmptyView'
import { getVisibleData, QueryView } from '../../components/states/QueryView'
import { useChannel } from '../../hooks/chat/channels'
import { useConversation, usePendingMessages } from '../../hooks/chat/messages'
import { useReadMarker } from '../../hooks/chat/useReadMarker'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { GUTTER } from '../../theme/tokens'
import { Composer } from './Composer'
import { MessageList } from './MessageList'
import { buildMessageRows, type RowContext } from './messageRows'
import { useMessageOverlays } from './useMessageOverlays'

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation()
  return (
    <QueryGate title={t('tabs.Chat')} query={useChannel(route.params.channelId)}>
      {(channel) => <ConversationView key={channel.id} channel={channel} />}
    </QueryGate>
  )
}

function ConversationView({ channel }: { channel: ChannelRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const membership = useMembership()
  const channelId = channel.id
  const isDirect = channel.kind === 'direct'
  const query = useConversation(channelId)
  const conversation = getVisibleData(query)
  const pendingEntries = usePendingMessages()
  const { handlers, overlays } = useMessageOverlays(channel)
  const [sendCount, setSendCount] = useState(0)
  // Fixed on opening, so that the "New" divider stays after the messages are marked read.
  const [rowContext] = useState<RowContext>(() => ({
    memberId: membership.id,
    isDirect,
    lastReadSequence: channel.lastReadSequence,
    lastSequence: channel.lastSequence,
    openedAt: Date.now(),
  }))
  const rows = useMemo(() => {
    const entries = pendingEntries.filter(({ payload }) => payload.channelId === channelId)
    return buildMessageRows(conversation?.messages ?? [], entries, rowContext)
  }, [channelId, conversation?.messages, pendingEntries, rowContext])
  useReadMarker(channel, conversation)

  return (
    <ScreenFrame
      title={channel.name}
      offlineMessage={t('chat.offline')}
      actions={
        <IconButton
          icon={isDirect ? 'person-outline' : 'people-outline'}
          accessibilityLabel={t('chat.details')}
          onPress={() => navigate('ChannelDetails', { channelId })}
        />
      }
      footer={
        channel.canSend ? (
          <Composer channelId={channelId} onSend={() => setSendCount((count) => count + 1)} />
        ) : (
          <Notice
            tone="neutral"
            icon="lock-closed"
            message={t(isDirect ? 'chat.readOnlyDirect' : 'chat.readOnlyCampus')}
          />
        )
      }
    >
      {rows.length > 0 ? (
        <MessageList
          channelId={channelId}
          rows={rows}
          hasOlderMessages={(conversation?.firstSequence ?? 1) > 1}
          sendCount={sendCount}
          handlers={handlers}
        />
      ) : (
        <KeyboardScrollView contentContainerStyle={{ padding: GUTTER }}>
          <QueryView query={query}>
            {() => (
              <EmptyView
                icon="chatbubbles-outline"
                title={t('chat.noMessages')}
                message={t(`chat.audiences.${channel.kind}`)}
              />
            )}
          </QueryView>
        </KeyboardScrollView>
      )}
      {overlays}
    </ScreenFrame>
  )
}
