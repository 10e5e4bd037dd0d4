import { randomUUID } from 'expo-crypto'

import type { NotificationPermission, Notifications } from '../../src/device/notifications'
import type { FakeState } from '.'

/**
 * Reads `state.notificationPermission`, and `state.launchNotification`, the JSON data of a tapped
 * push. Opening the system settings sets `state.hasOpenedSystemSettings`.
 */
export function createFakeNotifications(state: FakeState): Notifications {
  async function getPermission(): Promise<NotificationPermission> {
    return (state.notificationPermission as NotificationPermission | undefined) ?? 'granted'
  }

  return {
    getPermission,
    async requestPermission() {
      if (state.notificationPermission === 'undetermined') {
        state.notificationPermission = 'granted'
      }
      return getPermission()
    },
    async openSystemSettings() {
      state.hasOpenedSystemSettings = 'true'
    },
    async createChannels() {},
    getPushToken: async () => ({ token: (state.pushToken ??= randomUUID()), platform: 'ios' }),
    subscribeToPushToken: () => () => {},
    subscribeToForegroundPushes: () => () => {},
    subscribeToTaps(listener) {
      const { launchNotification } = state
      delete state.launchNotification
      if (launchNotification) {
        listener(JSON.parse(launchNotification))
      }
      return () => {}
    },
  }
}
