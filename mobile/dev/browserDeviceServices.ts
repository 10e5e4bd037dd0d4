import { aesCipher } from '../src/device/cipher'
import type { DeviceServices } from '../src/device/DeviceServices'
import { expoDocumentPicker } from '../src/device/documentPicker'
import { createPhotoPicker } from '../src/device/photoPicker'
import { createFakeDeviceServices } from './fakes'

const fakes = createFakeDeviceServices(localStorage)

/** The fakes, except for the libraries that work in a browser. */
export const browserDeviceServices: DeviceServices = {
  ...fakes,
  deviceName: 'Browser preview',
  cipher: aesCipher,
  documentPicker: expoDocumentPicker,
  photoPicker: createPhotoPicker(fakes.fileStore),
}
