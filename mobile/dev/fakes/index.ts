import type { DeviceServices } from '../../src/device/DeviceServices'
import { createFakeBiometrics } from './biometrics'
import { fakeCipher } from './cipher'
import { createFakeCrashReporter } from './crashReporter'
import { FakeDateTimePicker } from './FakeDateTimePicker'
import { FakePdfViewer } from './FakePdfViewer'
import { FakeVideoPlayer } from './FakeVideoPlayer'
import { createFakeFileStore } from './fileStore'
import { createFakeNotifications } from './notifications'
import { createFakeSecureStore } from './secureStore'

/** What the fakes remember: `localStorage` in the preview, a plain object in Jest. */
export type FakeState = Record<string, string | undefined>

export function createFakeDeviceServices(state: FakeState): DeviceServices {
  return {
    deviceName: 'Test phone',
    biometrics: createFakeBiometrics(state),
    cipher: fakeCipher,
    crashReporter: createFakeCrashReporter(),
    documentPicker: { pickDocument: async () => null },
    fileStore: createFakeFileStore(state),
    notifications: createFakeNotifications(state),
    photoPicker: { pickPhotos: async () => [], recoverPhotos: async () => [] },
    secureStore: createFakeSecureStore(state),
    DateTimePicker: FakeDateTimePicker,
    PdfViewer: FakePdfViewer,
    VideoPlayer: FakeVideoPlayer,
  }
}
