/** The library can outgrow AsyncStorage, so its copy is an encrypted file of its own. */
import type { OfflineResourcesRead, ResourceFileRead } from '../../api/generated/types.gen'
import { buildRemoteSource } from '../../api/httpClient'
import type { FileStore } from '../../device/fileStore'
import type { AppServices } from '../appServices'

type Dependencies = Pick<AppServices, 'device' | 'storage'>

const LIBRARY_FILE_NAME = 'resources.encrypted'
// The file's key is in the cache area, so wiping the cache also makes the file unreadable.
const ENCRYPTION_KEY_NAME = 'resourcesKey'
const PDF_NAME_PREFIX = 'resource-pdf-'

export async function readOfflineCopy({
  device,
  storage,
}: Dependencies): Promise<OfflineResourcesRead | null> {
  const key = await storage.cache.read<string>(ENCRYPTION_KEY_NAME)
  const ciphertext = await device.fileStore.readText(LIBRARY_FILE_NAME)
  return key && ciphertext ? JSON.parse(await device.cipher.decrypt(ciphertext, key)) : null
}

/** Stores `library`, and deletes the PDFs that it no longer refers to. Await one call at a time. */
export async function writeOfflineCopy(
  { device, storage }: Dependencies,
  library: OfflineResourcesRead,
): Promise<void> {
  const { cipher, fileStore } = device
  const key =
    (await storage.cache.read<string>(ENCRYPTION_KEY_NAME)) ?? (await cipher.generateKey())
  await storage.cache.write(ENCRYPTION_KEY_NAME, key)
  await fileStore.writeText(LIBRARY_FILE_NAME, await cipher.encrypt(JSON.stringify(library), key))

  const currentNames = library.resources.map(({ file }) => file && getPdfName(file))
  fileStore
    .listFileNames('downloads')
    .filter((name) => name.startsWith(PDF_NAME_PREFIX) && !currentNames.includes(name))
    .forEach((name) => fileStore.deleteFile(fileStore.getFileUri('downloads', name)))
}

/** Resolves to the URI of the phone's copy, which it downloads if there is none. */
export async function loadPdf(fileStore: FileStore, file: ResourceFileRead): Promise<string> {
  const name = getPdfName(file)
  if (!fileStore.listFileNames('downloads').includes(name)) {
    await fileStore.downloadFile(buildRemoteSource(file.url), name)
  }
  return fileStore.getFileUri('downloads', name)
}

function getPdfName({ mediaId }: ResourceFileRead): string {
  return `${PDF_NAME_PREFIX}${mediaId}.pdf`
}
