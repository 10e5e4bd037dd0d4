import { modelName } from 'expo-device'

import { nativeBiometrics } from './biometrics'
import { aesCipher } from './cipher'
import { createSentryCrashReporter } from './crashReporter'
import { NativeDateTimePicker } from './DateTimePicker'
import type { DeviceServices } from './DeviceServices'
import { expoDocumentPicker } from './documentPicker'
import { nativeFileStore } from './fileStore'
import { nativeNotifications } from './notifications'
import { NativePdfViewer } from './PdfViewer'
import { createPhotoPicker } from './photoPicker'
import { nativeSecureStore } from './secureStore'
import { NativeVideoPlayer } from './VideoPlayer'

export const nativeDeviceServices: DeviceServices = {
  deviceName: modelName ?? 'Phone',
  biometrics: nativeBiometrics,
  cipher: aesCipher,
  crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  documentPicker: expoDocumentPicker,
  fileStore: nativeFileStore,
  notifications: nativeNotifications,
  photoPicker: createPhotoPicker(nativeFileStore),
  secureStore: nativeSecureStore,
  DateTimePicker: NativeDateTimePicker,
  PdfViewer: NativePdfViewer,
  VideoPlayer: NativeVideoPlayer,
}
