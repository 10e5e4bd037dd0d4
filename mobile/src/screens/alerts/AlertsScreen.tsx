import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { IconButton } from '../../components/IconButton'
import { ListScaffold } from '../../components/layouts/ListScaffold'
import { EmptyView } from '../../components/states/EmptyView'
import { useAlerts, useMarkAllAlertsRead, useUnreadAlertCount } from '../../hooks/alerts/inbox'
import { useOpenAlert } from '../../hooks/alerts/useOpenAlert'
import type { ScreenProps } from '../../navigation/types'
import { formatRelativeDate, formatTime } from '../../utils/wallTime'
import { AlertRow } from './AlertRow'

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>) {
  const { t } = useTranslation()
  const openAlert = useOpenAlert()
  const unreadCount = useUnreadAlertCount()

  return (
    <ListScaffold
      title={t('alerts.title')}
      actions={
        <IconButton
          icon="settings-outline"
          accessibilityLabel={t('alerts.openSettings')}
          onPress={() => navigation.navigate('Preferences')}
        />
      }
      query={useAlerts()}
      header={unreadCount > 0 && <UnreadSummary unreadCount={unreadCount} />}
      getSectionTitle={(alert) => formatRelativeDate(alert.createdAt)}
      renderItem={(alert) => (
        <Card isFlush>
          <AlertRow
            alert={alert}
            timeText={formatTime(alert.createdAt)}
            onPress={() => openAlert(alert)}
          />
        </Card>
      )}
      empty={
        <EmptyView
          icon="notifications-outline"
          title={t('alerts.emptyTitle')}
          message={t('alerts.emptyMessage')}
        />
      }
    />
  )
}

function UnreadSummary({ unreadCount }: { unreadCount: number }) {
  const { t } = useTranslation()
  const markAllRead = useMarkAllAlertsRead()
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 pl-1">
      <AppText variant="rowTitle" color="secondary">
        {t('alerts.unreadCount', { count: unreadCount })}
      </AppText>
      <Button
        label={t('alerts.markAllRead')}
        variant="secondary"
        icon="checkmark-done"
        isCompact
        requiresConnection
        isBusy={markAllRead.isPending}
        onPress={() => markAllRead.perform({})}
      />
    </View>
  )
}
