import * as ExpoNotifications from 'expo-notifications'
import { Platform } from 'react-native'

import { nativeNotifications } from '../../src/device/notifications'

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const library = jest.mocked(ExpoNotifications)

const ALERT = {
  id: '5b0c8a52-6f0e-4a41-9d53-0d3a5d6b7c01',
  kind: 'schedule',
  subject: 'schedule',
  subjectId: null,
}

function buildResponse(data: object): ExpoNotifications.NotificationResponse {
  return {
    notification: { request: { content: { data } } },
  } as ExpoNotifications.NotificationResponse
}

beforeEach(() => {
  jest.clearAllMocks()
  library.getLastNotificationResponse.mockReturnValue(null)
})

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the status %j is the permission %s', async (status, expected) => {
  library.getPermissionsAsync.mockResolvedValue(
    status as ExpoNotifications.NotificationPermissionsStatus,
  )

  expect(await nativeNotifications.getPermission()).toBe(expected)
})

test('a channel has its kind as id, and is created on Android only', async () => {
  await nativeNotifications.createChannels([{ kind: 'emergency', name: 'Calls for help' }])

  const expectedCall = ['emergency', expect.objectContaining({ importance: 7 })]
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [expectedCall] : [],
  )
})

test('the push token is the native token with its platform', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'fcm-token' })

  expect(await nativeNotifications.getPushToken()).toEqual({
    token: 'fcm-token',
    platform: 'android',
  })
})

test('the tap that launched the app is reported and cleared', () => {
  library.getLastNotificationResponse.mockReturnValue(buildResponse(ALERT))
  const listener = jest.fn()

  nativeNotifications.subscribeToTaps(listener)

  expect(listener.mock.calls).toEqual([[ALERT]])
  expect(library.clearLastNotificationResponse).toHaveBeenCalled()
})

test('a tap while the app runs is reported', () => {
  const listener = jest.fn()
  nativeNotifications.subscribeToTaps(listener)

  library.addNotificationResponseReceivedListener.mock.calls[0][0](buildResponse(ALERT))

  expect(listener.mock.calls).toEqual([[ALERT]])
})

test('a tap with an unknown subject is ignored', () => {
  library.getLastNotificationResponse.mockReturnValue(buildResponse({ ...ALERT, subject: 'poll' }))
  const listener = jest.fn()

  nativeNotifications.subscribeToTaps(listener)

  expect(listener).not.toHaveBeenCalled()
})

test.each([true, false])('a foreground push follows shouldPresent = %s', async (isPresented) => {
  nativeNotifications.subscribeToForegroundPushes(() => isPresented)
  const [handler] = library.setNotificationHandler.mock.calls[0]

  const behavior = await handler?.handleNotification(buildResponse(ALERT).notification)

  expect(behavior).toMatchObject({ shouldShowBanner: isPresented, shouldPlaySound: isPresented })
})
