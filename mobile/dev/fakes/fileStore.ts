import { CodedError } from '../../src/api/errors'
import type { RemoteSource } from '../../src/api/httpClient'
import type { FileStore } from '../../src/device/fileStore'
import type { FakeState } from '.'

export async function fetchBlob({ uri, headers }: RemoteSource): Promise<Blob> {
  const response = await fetch(uri, { headers }).catch(() => null)
  if (!response?.ok) {
    throw new CodedError('unreachable')
  }
  return response.blob()
}

async function fetchDataUrl(source: RemoteSource): Promise<string> {
  const reader = new FileReader()
  reader.readAsDataURL(await fetchBlob(source))
  return new Promise((resolve) => (reader.onload = () => resolve(String(reader.result))))
}

/** Keeps each file as a data URL. Sharing a file downloads it in the browser. */
export function createFakeFileStore(state: FakeState): FileStore {
  function listKeys(prefix: string): string[] {
    return Object.keys(state).filter((key) => key.startsWith(prefix))
  }

  return {
    async keepFile(uri, name) {
      state[`file:outbox:${name}`] = uri.startsWith('blob:')
        ? await fetchDataUrl({ uri, headers: {} })
        : uri
    },
    async downloadFile(source, name) {
      state[`file:downloads:${name}`] = await fetchDataUrl(source)
    },
    readText: async (name) => state[`file:downloads:${name}`] ?? null,
    async writeText(name, text) {
      state[`file:downloads:${name}`] = text
    },
    listFileNames: (area) =>
      listKeys(`file:${area}:`).map((key) => key.replace(`file:${area}:`, '')),
    // The fragment tells apart two files with the same content.
    getFileUri: (area, name) => `${state[`file:${area}:${name}`]}#file:${area}:${name}`,
    deleteFile(uri) {
      delete state[uri.split('#')[1]]
    },
    readDataUrl: async (uri) =>
      uri.startsWith('data:') ? uri : fetchDataUrl({ uri, headers: {} }),
    async shareFile(source, name) {
      const href = URL.createObjectURL(await fetchBlob(source))
      Object.assign(document.createElement('a'), { href, download: name }).click()
    },
    createFormPart: (uri) => fetchBlob({ uri, headers: {} }),
    deleteTemporaryFiles() {},
    async clearArea(area) {
      listKeys(`file:${area}:`).forEach((key) => delete state[key])
    },
  }
}
