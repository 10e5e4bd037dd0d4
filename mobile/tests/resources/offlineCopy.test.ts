import AsyncStorage from '@react-native-async-storage/async-storage'

import type { FakeState } from '../../dev/fakes'
import {
  loadPdf,
  readOfflineCopy,
  writeOfflineCopy,
} from '../../src/services/resources/offlineCopy'
import { launchServices, signIn } from '../support/services'
import { buildLibrary, buildPdf, buildResource } from './factories'

async function launchWithDownloads() {
  const services = await signIn(await launchServices())
  const { fileStore } = services.device
  const downloadFile = jest
    .spyOn(fileStore, 'downloadFile')
    .mockImplementation((_source, name) => fileStore.writeText(name, 'data:application/pdf,'))
  return { services, fileStore, downloadFile }
}

test('a library larger than the query cache survives a restart outside AsyncStorage', async () => {
  const state = {}
  const body = 'a'.repeat(20_000)
  const library = buildLibrary(
    ...Array.from({ length: 100 }, (_, index) => buildResource({ id: String(index), body })),
  )

  await writeOfflineCopy(await signIn(await launchServices(state)), library)

  expect(await readOfflineCopy(await launchServices(state))).toEqual(library)
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(JSON.stringify(storedEntries).length).toBeLessThan(body.length)
})

test('the stored file holds no plain text', async () => {
  const state: FakeState = {}

  await writeOfflineCopy(await signIn(await launchServices(state)), buildLibrary(buildResource()))

  expect(JSON.stringify(state)).not.toContain('north doors')
})

test('signing out deletes the copy', async () => {
  const services = await signIn(await launchServices())
  await writeOfflineCopy(services, buildLibrary(buildResource()))

  await services.session.signOut()

  expect(await readOfflineCopy(services)).toBeNull()
})

test('a PDF is downloaded once', async () => {
  const { fileStore, downloadFile } = await launchWithDownloads()

  await loadPdf(fileStore, buildPdf('first').file!)
  await loadPdf(fileStore, buildPdf('first').file!)

  expect(downloadFile).toHaveBeenCalledTimes(1)
})

test('a replaced PDF is deleted and a current one stays', async () => {
  const { services, fileStore } = await launchWithDownloads()
  await loadPdf(fileStore, buildPdf('replaced').file!)
  await loadPdf(fileStore, buildPdf('current').file!)

  await writeOfflineCopy(services, buildLibrary(buildPdf('current')))

  const pdfNames = fileStore.listFileNames('downloads').filter((name) => name.endsWith('.pdf'))
  expect(pdfNames).toEqual([expect.stringContaining('current')])
})
