import { ImageManipulator } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

import { createFakeFileStore } from '../../dev/fakes/fileStore'
import { createPhotoPicker } from '../../src/device/photoPicker'

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

interface FakeImage {
  uri: string
  width: number
  height: number
}

const deleteFile = jest.fn()
const photoPicker = createPhotoPicker({ ...createFakeFileStore({}), deleteFile })

/** A URI such as `4000x3000` decodes to that size. Any other fails to decode. */
function manipulateImage(source: string | FakeImage) {
  const [width, height] = String(source).split('x').map(Number)
  let image = typeof source === 'string' ? { uri: source, width, height } : source
  return {
    resize(size: Partial<FakeImage>) {
      const scale = size.width ? size.width / image.width : Number(size.height) / image.height
      image = { uri: image.uri, width: image.width * scale, height: image.height * scale }
      return this
    },
    async renderAsync() {
      if (!image.width) {
        throw new Error('Cannot decode')
      }
      const saveAsync = async () => ({ ...image, uri: `resized-${image.uri}` })
      return { ...image, saveAsync, release() {} }
    },
  }
}

function buildResult(...uris: string[]): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 0, height: 0 })) }
}

function pickFromLibrary(uris: string[], maxCount = 10) {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(buildResult(...uris))
  return photoPicker.pickPhotos('library', maxCount)
}

const listDeletedUris = () => deleteFile.mock.calls.flat().sort()

beforeEach(() => {
  jest.resetAllMocks()
  jest.mocked(ImageManipulator.manipulate).mockImplementation(manipulateImage as never)
})

test.each([
  ['4000x3000', 1600, 1200],
  ['3000x4000', 1200, 1600],
  ['800x600', 800, 600],
])('a photo of %s becomes %d by %d', async (uri, width, height) => {
  expect(await pickFromLibrary([uri])).toEqual([{ uri: `resized-${uri}`, width, height }])
})

test('the picker’s copies are deleted, also those above maxCount', async () => {
  const photos = await pickFromLibrary(['1x1', '2x2'], 1)

  expect(photos).toHaveLength(1)
  expect(listDeletedUris()).toEqual(['1x1', '2x2'])
})

test('a photo that fails to decode leaves no file behind', async () => {
  await expect(pickFromLibrary(['1x1', 'corrupt', '3x3'])).rejects.toThrow('Cannot decode')

  expect(listDeletedUris()).toEqual(['1x1', '3x3', 'corrupt', 'resized-1x1'])
})

test('cancelling gives no photos', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null })

  expect(await photoPicker.pickPhotos('library', 10)).toEqual([])
})

test('a denied camera permission rejects with camera_denied', async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as ImagePicker.CameraPermissionResponse)

  await expect(photoPicker.pickPhotos('camera', 1)).rejects.toMatchObject({ code: 'camera_denied' })
})

test('a pending result is recovered and resized', async () => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(buildResult('3200x3200'))

  expect(await photoPicker.recoverPhotos()).toMatchObject([{ width: 1600 }])
})
