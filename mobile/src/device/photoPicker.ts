import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

import { CodedError } from '../api/errors'
import type { FileStore } from './fileStore'

export type PhotoSource = 'camera' | 'library'

/** A temporary JPEG of at most 1600 px, without metadata. */
export interface PickedPhoto {
  uri: string
  width: number
  height: number
}

export interface PhotoPicker {
  /** Resolves to an empty list if the user cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhoto[]>
  /** Returns what the user picked while Android had killed the app behind the picker. */
  recoverPhotos(): Promise<PickedPhoto[]>
}

const MAX_SIDE_PIXELS = 1600
const JPEG_QUALITY = 0.8

export function createPhotoPicker(fileStore: FileStore): PhotoPicker {
  async function resizePhotos(
    assets: ImagePicker.ImagePickerAsset[],
    maxCount = assets.length,
  ): Promise<PickedPhoto[]> {
    const photos: PickedPhoto[] = []
    try {
      // One at a time, because a decoded photo takes tens of megabytes.
      for (const { uri } of assets.slice(0, maxCount)) {
        photos.push(await resizePhoto(uri))
      }
      return photos
    } catch (error) {
      photos.forEach(({ uri }) => fileStore.deleteFile(uri))
      throw error
    } finally {
      // The picker's copies can carry GPS tags.
      assets.forEach(({ uri }) => fileStore.deleteFile(uri))
    }
  }

  return {
    async pickPhotos(source, maxCount) {
      const result = source === 'camera' ? await openCamera() : await openLibrary(maxCount)
      return resizePhotos(result.assets ?? [], maxCount)
    },

    async recoverPhotos() {
      const result = await ImagePicker.getPendingResultAsync()
      const assets = result && 'assets' in result ? (result.assets ?? []) : []
      return resizePhotos(assets.filter(({ type }) => type !== 'video'))
    },
  }
}

async function resizePhoto(uri: string): Promise<PickedPhoto> {
  // The decoded image is upright, while the picker's dimensions may not be.
  const original = await ImageManipulator.manipulate(uri).renderAsync()
  const longerSide = original.width >= original.height ? 'width' : 'height'
  const resized = await ImageManipulator.manipulate(original)
    .resize({ [longerSide]: Math.min(original[longerSide], MAX_SIDE_PIXELS) })
    .renderAsync()
  const photo = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  original.release()
  resized.release()
  return { uri: photo.uri, width: photo.width, height: photo.height }
}

async function openCamera(): Promise<ImagePicker.ImagePickerResult> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new CodedError('camera_denied')
  }
  return ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
}

function openLibrary(maxCount: number): Promise<ImagePicker.ImagePickerResult> {
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  })
}
