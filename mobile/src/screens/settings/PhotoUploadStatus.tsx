import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CodedError } from '../../api/errors'
import { AppText } from '../../components/AppText'
import { Button, ButtonRow } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { ProgressBar } from '../../components/ProgressBar'
import { useOutboxProgress } from '../../hooks/outbox'
import type { OutboxEntry } from '../../services/outbox/types'
import { describeError } from '../../utils/toasts'

interface PhotoUploadStatusProps {
  entry: OutboxEntry
  onRetry: () => void
  onDiscard: () => void
}

export function PhotoUploadStatus({ entry, onRetry, onDiscard }: PhotoUploadStatusProps) {
  const { t } = useTranslation()
  const fraction = useOutboxProgress(entry.id)

  if (!entry.errorCode || fraction !== undefined) {
    return (
      <View className="gap-2">
        <AppText variant="secondary" className="text-center">
          {t('settings.photo.uploading')}
        </AppText>
        <ProgressBar fraction={fraction ?? 0} accessibilityLabel={t('settings.photo.uploading')} />
        <Button label={t('common.cancel')} variant="link" isCompact onPress={onDiscard} />
      </View>
    )
  }
  const hasFailed = entry.status === 'failed'
  return (
    <Notice
      tone={hasFailed ? 'danger' : 'warning'}
      message={
        hasFailed ? describeError(new CodedError(entry.errorCode)) : t('settings.photo.waiting')
      }
    >
      <ButtonRow>
        <Button
          label={t('common.retry')}
          variant="secondary"
          icon="refresh"
          isCompact
          className="grow"
          onPress={onRetry}
        />
        <Button
          label={t('settings.photo.discard')}
          variant="secondary"
          isCompact
          className="grow"
          onPress={onDiscard}
        />
      </ButtonRow>
    </Notice>
  )
}
