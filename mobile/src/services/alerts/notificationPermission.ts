import { t } from 'i18next'
import { AppState } from 'react-native'

import { zAlertKind } from '../../api/generated/zod.gen'
import type { DeviceServices } from '../../device/DeviceServices'
import { useNotificationStore } from '../../stores/notificationStore'

/** Keeps the stored permission equal to the system's. Returns a function that stops it. */
export function watchNotificationPermission(device: DeviceServices): () => void {
  const { notifications, crashReporter } = device

  function readPermission(): void {
    notifications
      .getPermission()
      .then((permission) => useNotificationStore.setState({ permission }))
      .catch(crashReporter.reportError)
  }

  // The permission prompt shows only once the permission is known, so the channels exist by then.
  notifications
    .createChannels(zAlertKind.options.map((kind) => ({ kind, name: t(`alerts.kinds.${kind}`) })))
    .catch(crashReporter.reportError)
    .finally(readPermission)
  const appStateListener = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      readPermission()
    }
  })
  return () => appStateListener.remove()
}

export async function requestNotificationPermission({
  notifications,
}: DeviceServices): Promise<void> {
  useNotificationStore.setState({ permission: await notifications.requestPermission() })
}
