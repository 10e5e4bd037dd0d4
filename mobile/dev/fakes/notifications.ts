import type { NotificationPermission, Notifications } from '../../src/device/notifications'
import type { FakeState } from '.'

export function createFakeNotifications(state: FakeState): Notifications {
  return {
    getPermission: async () =>
      (state.notificationPermission as NotificationPermission | undefined) ?? 'granted',
  }
}
