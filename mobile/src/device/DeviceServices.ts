import { type ComponentType, createContext, use } from 'react'

import type { Biometrics } from './biometrics'
import type { Cipher } from './cipher'
import type { CrashReporter } from './crashReporter'
import type { DateTimePickerProps } from './DateTimePicker'
import type { DocumentPicker } from './documentPicker'
import type { FileStore } from './fileStore'
import type { Notifications } from './notifications'
import type { PdfViewerProps } from './PdfViewer'
import type { PhotoPicker } from './photoPicker'
import type { SecureStore } from './secureStore'
import type { VideoPlayerProps } from './VideoPlayer'

/** The native capabilities. An entry point passes an implementation of each to `App`. */
export interface DeviceServices {
  deviceName: string
  biometrics: Biometrics
  cipher: Cipher
  crashReporter: CrashReporter
  documentPicker: DocumentPicker
  fileStore: FileStore
  notifications: Notifications
  photoPicker: PhotoPicker
  secureStore: SecureStore
  DateTimePicker: ComponentType<DateTimePickerProps>
  PdfViewer: ComponentType<PdfViewerProps>
  VideoPlayer: ComponentType<VideoPlayerProps>
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null)

export function useDeviceServices(): DeviceServices {
  const deviceServices = use(DeviceServicesContext)
  if (!deviceServices) {
    throw new Error('useDeviceServices must be called inside App.')
  }
  return deviceServices
}
