import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Image } from 'expo-image'
import { Modal } from 'react-native'

import { createFakeFileStore } from '../../dev/fakes/fileStore'
import type { DeviceServices } from '../../src/device/DeviceServices'
import type { AppServices } from '../../src/services/appServices'
import { PERSISTED, startSavingQueries } from '../../src/services/queryPersistence'
import { fakeServer, matchPath } from '../support/fakeServer'
import { acceptCreate, emitAppStateEvent, openWatchlist, pressButtons, SUBJECT } from './support'

const PICKED_URI = 'file:///cache/ImageManipulator/picked.jpg'
const WATCHLIST_CONTENT = /hoodie|beard|pairs|Red van|watchlist|UElYRUxT/i

/** A phone whose picker leaves a file in `temporaryFiles`, and runs `onOpenPicker` first. */
function createDevice(onOpenPicker = () => {}) {
  const state = {}
  const temporaryFiles = new Set<string>()
  const device = {
    fileStore: {
      ...createFakeFileStore(state),
      readDataUrl: jest.fn(async () => 'data:image/jpeg;base64,UElYRUxT'),
      createFormPart: async () => new Blob(),
      deleteFile: (uri) => void temporaryFiles.delete(uri),
    },
    photoPicker: {
      async pickPhotos() {
        await Promise.resolve().then(onOpenPicker)
        temporaryFiles.add(PICKED_URI)
        return [{ uri: PICKED_URI, width: 1200, height: 1600 }]
      },
      recoverPhotos: async () => [],
    },
  } satisfies Partial<DeviceServices>
  return { state, temporaryFiles, device }
}

/** Makes the app save its query cache, then returns all that it has stored, decrypted. */
async function readStoredText({ queryClient, storage }: AppServices, state: object) {
  const write = jest.spyOn(storage.cache, 'write')
  const stopSaving = startSavingQueries(queryClient, storage.cache, console.error)
  await queryClient.fetchQuery({ queryKey: [{}], queryFn: () => 'Main Campus', ...PERSISTED })
  await waitFor(() => expect(write).toHaveBeenCalled())
  stopSaving()
  const decrypted = [await storage.cache.readAll(''), await storage.durable.readAll('')]
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  const plainEntries = entries.filter(([key]) => !/^(cache|durable):/.test(key))
  return JSON.stringify([decrypted, plainEntries, state])
}

async function pickPhoto(): Promise<void> {
  await pressButtons('Add photo', 'Choose from library')
  await act(async () =>
    screen.UNSAFE_getAllByType(Modal).forEach(({ props }) => props.onDismiss?.()),
  )
}

async function fillNewEntry(): Promise<void> {
  await pressButtons('Add entry')
  fireEvent.changeText(await screen.findByLabelText('Name or alias'), 'Red van')
  fireEvent.press(screen.getByRole('radio', { name: 'High' }))
  await pickPhoto()
}

test('browsing stores no watchlist text, and caches no photo', async () => {
  const state = {}
  const services = await openWatchlist(state)
  await pressButtons(/Gray hoodie/, 'Open photo 1')
  await screen.findByText(SUBJECT.description)

  const storedText = await readStoredText(services, state)

  expect(storedText).toContain('Main Campus')
  expect(storedText).not.toMatch(WATCHLIST_CONTENT)
  const cachePolicies = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.cachePolicy)
  expect(cachePolicies).toEqual(['none', 'none', 'none'])
})

test('a failed upload leaves no text or file on the phone', async () => {
  const { state, temporaryFiles, device } = createDevice()
  const services = await openWatchlist(state, device)
  fakeServer.onPost(matchPath('/media')).networkError()
  await fillNewEntry()

  await pressButtons('Save')
  await screen.findByText(/^Can’t connect/)

  expect(await readStoredText(services, state)).not.toMatch(WATCHLIST_CONTENT)
  expect([...temporaryFiles]).toEqual([])
})

test('saving again after a failed upload sends the photo from memory', async () => {
  const { state, device } = createDevice()
  await openWatchlist(state, device)
  fakeServer
    .onPost(matchPath('/media'))
    .networkErrorOnce()
    .onPost(matchPath('/media'))
    .reply(201, {})
  fakeServer.onPost(matchPath('/watchlist/subjects')).reply(acceptCreate)
  await fillNewEntry()
  await pressButtons('Save')
  await screen.findByText(/^Can’t connect/)

  await pressButtons('Save')
  await screen.findByRole('button', { name: /Gray hoodie/ })

  const [, upload, create] = fakeServer.history.post
  const photoIds = [new URL(upload.url!).searchParams.get('mediaId')]
  expect(JSON.parse(create.data)).toMatchObject({ alias: 'Red van', photoIds })
})

test('a picked file that cannot be read is deleted', async () => {
  const { state, temporaryFiles, device } = createDevice()
  device.fileStore.readDataUrl.mockRejectedValue(new Error('The file is unreadable.'))
  await openWatchlist(state, device)

  await fillNewEntry()

  await screen.findByText(/^Something went wrong/)
  expect([...temporaryFiles]).toEqual([])
})

test('a picker that sends the app to the background loses neither text nor photo', async () => {
  const { state, device } = createDevice(() => emitAppStateEvent('change', 'background'))
  await openWatchlist(state, device)
  await fillNewEntry()
  emitAppStateEvent('change', 'active')

  await pressButtons('Unlock')

  expect(await screen.findByDisplayValue('Red van')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen()
})
