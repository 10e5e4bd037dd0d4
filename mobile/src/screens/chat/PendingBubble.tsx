import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CodedError } from '../../api/errors'
import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import {
  type PendingEntry,
  usePendingMessageActions,
  usePendingPhotoUri,
} from '../../hooks/chat/messages'
import { useOutboxProgress } from '../../hooks/outbox'
import { useIsOnline } from '../../stores/connectivityStore'
import { describeError } from '../../utils/toasts'
import { Bubble } from './Bubble'
import type { MessageHandlers } from './useMessageOverlays'

interface PendingBubbleProps {
  entry: PendingEntry
  handlers: MessageHandlers
}

export function PendingBubble({ entry, handlers }: PendingBubbleProps) {
  const { t } = useTranslation()
  const { payload: message, errorCode } = entry
  const { retry } = usePendingMessageActions()
  const photoUri = usePendingPhotoUri(message)
  const progress = useOutboxProgress(entry.id)
  const isOnline = useIsOnline()
  const hasFailed = entry.status === 'failed'

  function describeStatus(): string {
    if (progress !== undefined) {
      return t('chat.uploading', { percent: Math.round(progress * 100) })
    }
    const isFirstAttempt = isOnline && errorCode === null
    return t(isFirstAttempt ? 'chat.sending' : `chat.statuses.${entry.status}`)
  }

  const status = describeStatus()
  return (
    <View className="items-end gap-1.5">
      <Bubble
        isOwn
        body={message.body}
        photo={message.photo && photoUri ? { ...message.photo, path: photoUri } : null}
        status={status}
        statusIcon={hasFailed ? 'alert-circle' : 'time-outline'}
        accessibilityLabel={t('chat.messageLabel', {
          name: t('chat.you'),
          text: message.body || t('photos.photo'),
          status,
        })}
        onOpenActions={() => handlers.openActions(message)}
        onOpenPhoto={handlers.openPhoto}
      />
      {hasFailed && (
        <View
          role="alert"
          className="w-full flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1.5"
        >
          <AppText variant="secondary" color="danger" className="max-w-full text-right">
            {errorCode === 'not_found'
              ? t('chat.notInChannel')
              : describeError(new CodedError(errorCode ?? 'unexpected'))}
          </AppText>
          <Button
            isCompact
            variant="danger"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => retry(message)}
          />
        </View>
      )}
    </View>
  )
}
