import * as ExpoNotifications from 'expo-notifications'

export type NotificationPermission = 'granted' | 'undetermined' | 'blocked'

export interface Notifications {
  getPermission(): Promise<NotificationPermission>
}

export const nativeNotifications: Notifications = {
  async getPermission() {
    const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync()
    if (granted) {
      return 'granted'
    }
    // Android 13 reports `denied` before it has asked.
    return canAskAgain ? 'undetermined' : 'blocked'
  },
}
