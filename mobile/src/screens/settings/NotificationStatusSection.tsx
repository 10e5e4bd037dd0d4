import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import type { IconName } from '../../components/Icon'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import type { NotificationPermission } from '../../device/notifications'
import { useIsPushAvailable, useNotificationPermission } from '../../hooks/alerts/notifications'
import { useIsOnline } from '../../stores/connectivityStore'
import { useNotificationStore } from '../../stores/notificationStore'
import type { Tone } from '../../theme/tokens'

type NotificationStatus = NotificationPermission | 'unregistered' | 'byMail'

const STATUS_TILES: Record<NotificationStatus, { icon: IconName; tone: Tone }> = {
  granted: { icon: 'notifications', tone: 'success' },
  undetermined: { icon: 'notifications-off', tone: 'warning' },
  blocked: { icon: 'notifications-off', tone: 'danger' },
  unregistered: { icon: 'sync', tone: 'warning' },
  byMail: { icon: 'mail', tone: 'info' },
}

function useNotificationStatus(): NotificationStatus | null {
  const { permission, hasRegistrationFailed } = useNotificationStore()
  const isOnline = useIsOnline()
  if (!useIsPushAvailable()) {
    return 'byMail'
  }
  // Offline, a failure says nothing about the token that the server already has.
  return permission === 'granted' && hasRegistrationFailed && isOnline ? 'unregistered' : permission
}

export function NotificationStatusSection() {
  const { t } = useTranslation()
  const { requestPermission, openSystemSettings } = useNotificationPermission()
  const status = useNotificationStatus()
  if (!status) {
    return null
  }
  return (
    <Section title={t('settings.notifications.title')}>
      <Card isFlush>
        <ListRow
          leading={<IconTile {...STATUS_TILES[status]} />}
          title={t(`settings.notifications.${status}`)}
          subtitle={t(`settings.notifications.${status}Hint`)}
        />
        {status === 'undetermined' && (
          <Button
            label={t('alerts.prompt.accept')}
            isCompact
            className="mx-4 mb-4"
            onPress={requestPermission}
          />
        )}
        {status === 'blocked' && (
          <Button
            label={t('settings.notifications.openSystemSettings')}
            variant="tinted"
            icon="open-outline"
            isCompact
            className="mx-4 mb-4"
            onPress={openSystemSettings}
          />
        )}
      </Card>
    </Section>
  )
}
