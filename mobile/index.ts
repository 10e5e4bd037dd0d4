import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { App } from './src/App'
import { nativeDeviceServices } from './src/device/nativeDeviceServices'

const apiUrl = process.env.EXPO_PUBLIC_API_URL
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built.')
}

registerRootComponent(() => createElement(App, { apiUrl, deviceServices: nativeDeviceServices }))
