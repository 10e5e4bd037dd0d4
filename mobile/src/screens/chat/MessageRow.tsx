import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText'
import type { MessageRowData } from './messageRows'
import { PendingBubble } from './PendingBubble'
import { SentBubble } from './SentBubble'
import type { MessageHandlers } from './useMessageOverlays'

export const MessageRow = memo(function MessageRow({
  content,
  isFirstUnread,
  showsSenderName = false,
  handlers,
}: MessageRowData & { handlers: MessageHandlers }) {
  const { t } = useTranslation()
  if (typeof content === 'string') {
    return (
      <AppText role="heading" variant="secondary" className="pb-2.5 pt-2 text-center">
        {content}
      </AppText>
    )
  }
  return (
    <View className="gap-2.5 px-4 pb-2.5">
      {isFirstUnread && (
        <View className="flex-row items-center gap-2.5">
          <View className="h-px flex-1 bg-link opacity-50" />
          <AppText role="heading" variant="label" color="info">
            {t('chat.newDivider')}
          </AppText>
          <View className="h-px flex-1 bg-link opacity-50" />
        </View>
      )}
      {'payload' in content ? (
        <PendingBubble entry={content} handlers={handlers} />
      ) : (
        <SentBubble message={content} showsSenderName={showsSenderName} handlers={handlers} />
      )}
    </View>
  )
})
