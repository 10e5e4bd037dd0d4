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
  dayLabel,
  isFirstUnread,
  showsSenderName,
  handlers,
}: MessageRowData & { handlers: MessageHandlers }) {
  const { t } = useTranslation()
  return (
    <View className="gap-2.5 px-4 pb-2.5">
      {dayLabel && (
        <AppText role="heading" variant="secondary" className="pt-2 text-center">
          {dayLabel}
        </AppText>
      )}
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
