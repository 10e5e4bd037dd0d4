import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { Suspense, use } from 'react'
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

// Each module throws on the other platform. Metro bundles a dynamic import only when it runs.
async function loadDeviceServices(): Promise<DeviceServices> {
  if (Platform.OS === 'web') {
    return (await import('./browserDeviceServices')).browserDeviceServices
  } else {
    return (await import('../src/device/nativeDeviceServices')).nativeDeviceServices
  }
}

const deviceServices = loadDeviceServices()

function DevApp() {
  return (
    <App
      apiUrl={process.env.EXPO_PUBLIC_API_URL ?? findApiUrl()}
      deviceServices={use(deviceServices)}
      signInAccessory={<TestLoginPicker />}
    />
  )
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
))
