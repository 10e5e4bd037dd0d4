import { useEffect, useEffectEvent } from 'react'
import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

import type { AlertKind } from '../../api/generated/types.gen'
import { watchNotificationPermission } from '../../services/alerts/notificationPermission'
import { watchPushRegistration } from '../../services/alerts/pushRegistration'
import { invalidateTopics } from '../../services/queryClient'
import { useAppServices } from '../useAppServices'
import { useSocketEvent } from '../useSocketEvent'
import { useIsPushAvailable } from './notifications'
import { useOpenAlert } from './useOpenAlert'

const BANNER_VISIBILITY_MS = 8000
// Chat has its unread counts, and an emergency takes the whole screen.
const KINDS_WITHOUT_BANNER: AlertKind[] = ['chat', 'emergency']

/** Shows alerts that arrive, opens those that are tapped, and keeps push set up. */
export function useAlertListener(): void {
  const { device, queryClient, socket } = useAppServices()
  const { notifications } = device
  const isPushAvailable = useIsPushAvailable()
  const openAlert = useOpenAlert()
  const openTappedAlert = useEffectEvent(openAlert)

  useSocketEvent('alert:new', (alert) => {
    if (alert.kind !== 'chat') {
      void invalidateTopics(queryClient, ['alerts'])
    }
    if (!KINDS_WITHOUT_BANNER.includes(alert.kind)) {
      Toast.show({
        type: 'info',
        text1: alert.title,
        text2: alert.body,
        visibilityTime: BANNER_VISIBILITY_MS,
        onPress: () => openAlert(alert),
      })
      AccessibilityInfo.announceForAccessibility(alert.title)
    }
  })

  // A banner must not outlast the session whose alert it shows.
  useEffect(() => () => Toast.hide(), [])

  useEffect(() => watchNotificationPermission(device), [device])

  useEffect(
    () => (isPushAvailable ? watchPushRegistration(notifications) : undefined),
    [isPushAvailable, notifications],
  )

  useEffect(() => notifications.subscribeToTaps((alert) => openTappedAlert(alert)), [notifications])

  // A connected socket has already shown the alert. An emergency gets the system's sound as well.
  useEffect(
    () =>
      notifications.subscribeToForegroundPushes(
        ({ kind }) => kind === 'emergency' || !socket.connected,
      ),
    [notifications, socket],
  )
}
