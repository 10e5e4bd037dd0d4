import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker'

import type { PickedDocument } from './documentPicker'

/** Opens the photo library, which the iOS file picker cannot reach. Resolves to null on cancel. */
export async function pickLibraryVideo(): Promise<PickedDocument | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    // An iPhone records HEVC, which older Android phones cannot decode.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    shouldDownloadFromNetwork: true,
  })
  const asset = assets?.[0]
  if (!asset) {
    return null
  }
  const name = asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1)
  return { uri: asset.uri, name, byteCount: asset.fileSize }
}
