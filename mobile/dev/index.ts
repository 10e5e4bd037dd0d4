import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { createElement } from 'react'
import { Platform } from 'react-native'

import { App } from '../src/App'
import type { DeviceServices } from '../src/device/DeviceServices'
import { TestLoginPicker } from './TestLoginPicker'

const DEV_API_PORT = 8000

/** The API runs on the computer that served this bundle, so a phone finds it with no setting. */
function findApiUrl(): string {
  if (Platform.OS !== 'web') {
    return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${DEV_API_PORT}`
  }
  // The exported preview of the end-to-end tests is served by their API.
  return __DEV__ ? `http://${location.hostname}:${DEV_API_PORT}` : location.origin
}

/* eslint-disable @typescript-eslint/no-require-imports -- each side throws on the other platform */
const deviceServices: DeviceServices =
  Platform.OS === 'web'
    ? require('./browserDeviceServices').browserDeviceServices
    : require('../src/device/nativeDeviceServices').nativeDeviceServices

registerRootComponent(() =>
  createElement(App, {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? findApiUrl(),
    deviceServices,
    signInAccessory: createElement(TestLoginPicker),
  }),
)
