import { Directory, File, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { shareAsync } from 'expo-sharing'

import { CodedError } from '../api/errors'
import type { RemoteSource } from '../api/httpClient'

/** `outbox` holds files that wait for upload; `downloads` holds copies of the server's files. */
export type FileArea = 'outbox' | 'downloads'

/** Stored files are addressed by name, because iOS moves the app's directory at each update. */
export interface FileStore {
  /** Moves a picked file into the outbox, where the system does not purge it. */
  keepFile(uri: string, name: string): Promise<void>
  downloadFile(source: RemoteSource, name: string): Promise<void>
  /** Reads a file in `downloads`. Resolves to null if there is none. */
  readText(name: string): Promise<string | null>
  /** Replaces a file in `downloads`. An interruption never leaves a partial file. */
  writeText(name: string, text: string): Promise<void>
  listFileNames(area: FileArea): string[]
  getFileUri(area: FileArea, name: string): string
  deleteFile(uri: string): void
  /** Reads a JPEG into memory, so that its file can be deleted at once. */
  readDataUrl(uri: string): Promise<string>
  /** Downloads a file, offers it in the share sheet, and leaves it among the temporary files. */
  shareFile(source: RemoteSource, name: string, mimeType: string): Promise<void>
  /** The value to append to a `FormData` to upload the file. */
  createFormPart(uri: string): Promise<Blob>
  /** Deletes the copies that pickers, the resizer and the share sheet leave. */
  deleteTemporaryFiles(): void
  /** Deletes the area's files. `downloads` includes the image cache. */
  clearArea(area: FileArea): Promise<void>
}

const SHARED_DIRECTORY_NAME = 'Shared'
const TEMPORARY_DIRECTORY_NAMES = [
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
  SHARED_DIRECTORY_NAME,
]

function openDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name)
  directory.create({ idempotent: true })
  return directory
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete()
  }
}

async function downloadTemporaryFile(source: RemoteSource, name: string): Promise<File> {
  const file = new File(openDirectory(Paths.cache, SHARED_DIRECTORY_NAME), name)
  try {
    await File.downloadFileAsync(source.uri, file, { headers: source.headers, idempotent: true })
  } catch {
    throw new CodedError('unreachable')
  }
  return file
}

export const nativeFileStore: FileStore = {
  async keepFile(uri, name) {
    await new File(uri).move(new File(openDirectory(Paths.document, 'outbox'), name))
  },

  async downloadFile(source, name) {
    // On Android a failed download leaves a partial file, so only a whole one is moved in.
    const file = await downloadTemporaryFile(source, name)
    await file.move(new File(openDirectory(Paths.document, 'downloads'), name), { overwrite: true })
  },

  async readText(name) {
    const file = new File(Paths.document, 'downloads', name)
    return file.exists ? file.text() : null
  },

  async writeText(name, text) {
    const directory = openDirectory(Paths.document, 'downloads')
    const file = new File(directory, `${name}.partial`)
    file.write(text)
    file.moveSync(new File(directory, name), { overwrite: true })
  },

  listFileNames(area) {
    return openDirectory(Paths.document, area)
      .list()
      .map((entry) => entry.name)
  },

  getFileUri: (area, name) => new File(Paths.document, area, name).uri,

  deleteFile: (uri) => deleteIfPresent(new File(uri)),

  readDataUrl: async (uri) => `data:image/jpeg;base64,${await new File(uri).base64()}`,

  async shareFile(source, name, mimeType) {
    await shareAsync((await downloadTemporaryFile(source, name)).uri, { mimeType })
  },

  async createFormPart(uri) {
    // React Native's FormData streams a part of this shape from disk. The server detects the type.
    return { uri, name: 'upload', type: 'application/octet-stream' } as unknown as Blob
  },

  deleteTemporaryFiles() {
    TEMPORARY_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)))
  },

  async clearArea(area) {
    deleteIfPresent(new Directory(Paths.document, area))
    if (area === 'downloads') {
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()])
    }
  },
}
