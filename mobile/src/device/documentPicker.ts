import { getDocumentAsync } from 'expo-document-picker'

/** A temporary copy. Delete it with `FileStore.deleteFile` after use. */
export interface PickedDocument {
  uri: string
  name: string
  byteCount: number | undefined
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>
}

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0]
    return asset ? { uri: asset.uri, name: asset.name, byteCount: asset.size } : null
  },
}
