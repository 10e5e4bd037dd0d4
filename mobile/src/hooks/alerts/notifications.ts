import { requestNotificationPermission } from '../../services/alerts/notificationPermission'
import { useNotificationStore } from '../../stores/notificationStore'
import { useSessionStore } from '../../stores/sessionStore'
import { showErrorToast } from '../../utils/toasts'
import { useAppServices } from '../useAppServices'

/** False on a server without a push relay, which sends alerts by e-mail. */
export function useIsPushAvailable(): boolean {
  return useSessionStore((state) => state.account?.isPushAvailable ?? false)
}

export function useNotificationPermission() {
  const { device } = useAppServices()
  return {
    permission: useNotificationStore((state) => state.permission),
    requestPermission: () => requestNotificationPermission(device).catch(showErrorToast),
    openSystemSettings: () => device.notifications.openSystemSettings().catch(showErrorToast),
  }
}
