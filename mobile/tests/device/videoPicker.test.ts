import { launchImageLibraryAsync } from 'expo-image-picker'

import { pickLibraryVideo } from '../../src/device/videoPicker'

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}))

const ASSET = { uri: 'file:///cache/ImagePicker/a.mov', width: 1920, height: 1080, fileSize: 120 }

test.each([
  ['IMG_0042.MOV', 'IMG_0042.MOV'],
  [null, 'a.mov'],
])('a video whose fileName is %p is named %p', async (fileName, name) => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...ASSET, fileName }] })

  expect(await pickLibraryVideo()).toEqual({ uri: ASSET.uri, name, byteCount: 120 })
})

test('cancelling resolves to null', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await pickLibraryVideo()).toBeNull()
})
