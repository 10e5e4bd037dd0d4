import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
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
    <Card isFlush>
      <ListRow
        leading={<IconTile icon="notifications" tone="warning" />}
        title={t('alerts.prompt.title')}
        subtitle={t('alerts.prompt.message')}
      />
      <View className="gap-1 px-4 pb-1">
        <Button label={t('alerts.prompt.accept')} isCompact onPress={requestPermission} />
        <Button
          label={t('alerts.prompt.dismiss')}
          variant="link"
          isCompact
          onPress={dismissNotificationPrompt}
        />
      </View>
    </Card>
  )
}
