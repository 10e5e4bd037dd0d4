import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { useIsPushAvailable, useNotificationPermission } from '../../hooks/alerts/notifications'
import { dismissNotificationPrompt, useNotificationStore } from '../../stores/notificationStore'

/** Says why notifications matter before the system asks, which iOS does only once. */
export function NotificationPrompt() {
  const { t } = useTranslation()
  const { permission, requestPermission } = useNotificationPermission()
  const isPushAvailable = useIsPushAvailable()
  const isDismissed = useNotificationStore((state) => state.isPromptDismissed)
  if (permission !== 'undetermined' || !isPushAvailable || isDismissed) {
    return null
  }
  return (
    <Card isFlush className="gap-1 px-4 pb-1 pt-4">
      <View className="flex-row gap-3 pb-2">
        <IconTile icon="notifications" tone="warning" />
        <View className="flex-1 gap-0.5">
          <AppText variant="rowTitle">{t('alerts.prompt.title')}</AppText>
          <AppText variant="secondary">{t('alerts.prompt.message')}</AppText>
        </View>
      </View>
      <Button label={t('alerts.prompt.accept')} isCompact onPress={requestPermission} />
      <Button
        label={t('alerts.prompt.dismiss')}
        variant="link"
        isCompact
        onPress={dismissNotificationPrompt}
      />
    </Card>
  )
}
