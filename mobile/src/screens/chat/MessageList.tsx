import { type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, type NativeScrollEvent, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { VirtualList } from '../../components/layouts/VirtualList'
import { useLoadOlderMessages } from '../../hooks/chat/messages'
import { useTheme } from '../../theme/useTheme'
import { MessageRow } from './MessageRow'
import type { MessageRowData } from './messageRows'
import type { MessageHandlers } from './useMessageOverlays'

interface MessageListProps {
  channelId: string
  rows: MessageRowData[]
  hasOlderMessages: boolean
  /** The list scrolls to its end each time this changes. */
  sendCount: number
  handlers: MessageHandlers
}

// As a fraction of the list's height. Within it, the list follows new messages.
const FOLLOW_THRESHOLD = 0.3

export function MessageList({ rows, hasOlderMessages, sendCount, ...props }: MessageListProps) {
  const { t } = useTranslation()
  const listRef = useRef<FlashListRef<MessageRowData>>(null)
  const isMotionReduced = useReducedMotion()
  const loadOlder = useLoadOlderMessages(props.channelId)
  const lastRowId = rows.at(-1)?.id
  // The last row at the moment when the member scrolled away from the end.
  const [lastSeenRowId, setLastSeenRowId] = useState<string>()

  useEffect(() => {
    if (sendCount > 0) {
      listRef.current?.scrollToEnd({ animated: false })
    }
  }, [sendCount])

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height
    const isAtEnd = distanceToEnd <= layoutMeasurement.height * FOLLOW_THRESHOLD
    setLastSeenRowId((rowId) => (isAtEnd ? undefined : (rowId ?? lastRowId)))
  }

  /** The keyboard and a growing composer shrink the list without rendering it again. */
  function keepEndInView(): void {
    if (!lastSeenRowId) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false })
    }
  }

  function loadOlderPage(): void {
    if (hasOlderMessages && !loadOlder.isPending) {
      loadOlder.mutate()
    }
  }

  return (
    <View className="flex-1" onLayout={keepEndInView}>
      <VirtualList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => typeof row.content}
        renderItem={({ item }) => <MessageRow {...item} handlers={props.handlers} />}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
          // A message that arrives during an animation would find the list away from its end.
          animateAutoScrollToBottom: false,
        }}
        onStartReached={loadOlderPage}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
        keyboardShouldPersistTaps="handled"
      />
      {hasOlderMessages && (loadOlder.isPending || loadOlder.isError) && (
        <View className="absolute top-2 max-w-[90%] self-center rounded-input bg-surface">
          <OlderPageStatus {...loadOlder} onRetry={loadOlderPage} />
        </View>
      )}
      {lastSeenRowId && (
        <View className="absolute bottom-3 right-4 rounded-input bg-surface">
          <Button
            isCompact
            variant={lastSeenRowId === lastRowId ? 'secondary' : 'primary'}
            icon="arrow-down"
            label={t(lastSeenRowId === lastRowId ? 'chat.latest' : 'chat.newMessages')}
            onPress={() => listRef.current?.scrollToEnd({ animated: !isMotionReduced })}
          />
        </View>
      )}
    </View>
  )
}

interface OlderPageStatusProps {
  isPaused: boolean
  isError: boolean
  onRetry: () => void
}

function OlderPageStatus({ isPaused, isError, onRetry }: OlderPageStatusProps) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  if (isError) {
    return (
      <Button isCompact variant="secondary" label={t('states.retryNextPage')} onPress={onRetry} />
    )
  }
  return isPaused ? (
    <AppText variant="secondary" className="px-3 py-2">
      {t('chat.olderOffline')}
    </AppText>
  ) : (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.link} className="p-2" />
  )
}
