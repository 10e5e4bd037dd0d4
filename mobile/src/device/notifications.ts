import { openSettings } from 'expo-linking'
import * as ExpoNotifications from 'expo-notifications'
import { Platform } from 'react-native'
import type * as z from 'zod'

import type { AlertKind, PushTokenUpdate } from '../api/generated/types.gen'
import { zAlertRead } from '../api/generated/zod.gen'

export type NotificationPermission = 'granted' | 'undetermined' | 'blocked'

const zAlertReference = zAlertRead.pick({ id: true, kind: true, subject: true, subjectId: true })

/** What a push carries: enough to open an alert and mark it read. */
export type AlertReference = z.infer<typeof zAlertReference>

/** Each `subscribe` method returns a function that unsubscribes. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>
  requestPermission(): Promise<NotificationPermission>
  openSystemSettings(): Promise<void>
  /** Creates the Android channels. Android asks for permission only once a channel exists. */
  createChannels(channels: { kind: AlertKind; name: string }[]): Promise<void>
  getPushToken(): Promise<PushTokenUpdate>
  subscribeToPushToken(listener: (pushToken: PushTokenUpdate) => void): () => void
  /** `shouldPresent` decides whether the system shows a push that arrives while the app is open. */
  subscribeToForegroundPushes(shouldPresent: (alert: AlertReference) => boolean): () => void
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (alert: AlertReference) => void): () => void
}

const { AndroidAudioUsage, AndroidImportance } = ExpoNotifications

// A channel keeps the settings that it was created with.
const ROUTINE_CHANNEL = { importance: AndroidImportance.DEFAULT }
const CHANNEL_SETTINGS: Record<
  AlertKind,
  Omit<ExpoNotifications.NotificationChannelInput, 'name'>
> = {
  emergency: {
    importance: AndroidImportance.MAX,
    // The alarm volume applies, so it sounds on a phone that was silenced for the service.
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: [0, 800, 300, 800, 300, 800],
  },
  incident: { importance: AndroidImportance.HIGH },
  chat: { importance: AndroidImportance.HIGH },
  schedule: ROUTINE_CHANNEL,
  announcement: ROUTINE_CHANNEL,
  task: ROUTINE_CHANNEL,
}

function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted'
  }
  // Android 13 reports `denied` before it has asked.
  return canAskAgain ? 'undetermined' : 'blocked'
}

function toPushToken({ type, data }: ExpoNotifications.DevicePushToken): PushTokenUpdate {
  return { token: data, platform: type === 'ios' ? 'ios' : 'android' }
}

/** Undefined for data that this version does not know, such as a newer server's subject. */
function parseAlert({ request }: ExpoNotifications.Notification): AlertReference | undefined {
  return zAlertReference.safeParse(request.content.data).data
}

export const nativeNotifications: Notifications = {
  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

  requestPermission: async () => toPermission(await ExpoNotifications.requestPermissionsAsync()),

  openSystemSettings: () => openSettings(),

  async createChannels(channels) {
    if (Platform.OS === 'android') {
      await Promise.all(
        channels.map(({ kind, name }) =>
          ExpoNotifications.setNotificationChannelAsync(kind, { name, ...CHANNEL_SETTINGS[kind] }),
        ),
      )
    }
  },

  getPushToken: async () => toPushToken(await ExpoNotifications.getDevicePushTokenAsync()),

  subscribeToPushToken(listener) {
    const subscription = ExpoNotifications.addPushTokenListener((token) =>
      listener(toPushToken(token)),
    )
    return () => subscription.remove()
  },

  subscribeToForegroundPushes(shouldPresent) {
    ExpoNotifications.setNotificationHandler({
      async handleNotification(notification) {
        const alert = parseAlert(notification)
        const isPresented = !alert || shouldPresent(alert)
        return {
          shouldShowBanner: isPresented,
          shouldShowList: isPresented,
          shouldPlaySound: isPresented,
          shouldSetBadge: false,
        }
      },
    })
    return () => ExpoNotifications.setNotificationHandler(null)
  },

  subscribeToTaps(listener) {
    function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
      // Otherwise the next subscriber, such as the next user's session, would get this tap again.
      ExpoNotifications.clearLastNotificationResponse()
      const alert = parseAlert(notification)
      if (alert) {
        listener(alert)
      }
    }

    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse)
    const launchResponse = ExpoNotifications.getLastNotificationResponse()
    if (launchResponse) {
      handleResponse(launchResponse)
    }
    return () => subscription.remove()
  },
}
