import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { openBrowserAsync } from 'expo-web-browser'
import { Image, Linking } from 'react-native'

import type { ResourceRead } from '../../src/api/generated/types.gen'
import type { ScreenProps } from '../../src/navigation/types'
import { EditResourceScreen } from '../../src/screens/resources/EditResourceScreen'
import { NewResourceScreen } from '../../src/screens/resources/NewResourceScreen'
import { ResourceScreen } from '../../src/screens/resources/ResourceScreen'
import { invalidateTopics } from '../../src/services/queryClient'
import { buildAccount } from '../support/accounts'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'
import { buildLibrary, buildResource } from './factories'

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }))

const RESOURCE_PARAMS = { resourceId: 'resource-1' }

beforeEach(() => jest.clearAllMocks())

function serveLibrary(...resources: ResourceRead[]): void {
  fakeServer.onGet(matchPath('/resources/offline')).reply(200, buildLibrary(...resources))
}

async function signInAsLeader() {
  return signIn(await launchServices(), buildAccount('leader'))
}

async function openSop(body: string): Promise<void> {
  serveLibrary(buildResource({ body }))
  renderScreen(await signInAsLeader(), ResourceScreen, RESOURCE_PARAMS)
  await screen.findByText('Evacuation')
}

async function pickPdf(byteCount: number) {
  serveLibrary()
  const services = await signInAsLeader()
  const { documentPicker, fileStore } = services.device
  const document = { uri: 'file:///picked.pdf', name: 'Floor plan.pdf', byteCount }
  jest.spyOn(documentPicker, 'pickDocument').mockResolvedValue(document)
  jest.spyOn(fileStore, 'createFormPart').mockResolvedValue(new Blob())
  const deleteFile = jest.spyOn(fileStore, 'deleteFile')
  renderScreen(services, NewResourceScreen, { kind: 'pdf' })
  fireEvent.press(await screen.findByRole('button', { name: 'Choose a file' }))
  return { deleteFile }
}

test('an SOP loads no image', async () => {
  await openSop('![map](https://example.org/map.png)\n\n<img src="https://example.org/map.png">')

  expect(screen.getByText('(Picture not shown)')).toBeOnTheScreen()
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([])
})

test('an SOP opens only web links, and only in the in-app browser', async () => {
  await openSop('[Map](https://example.org/map) [Call](tel:5550100) [![x](y)](sms:5550100)')

  for (const text of ['Map', 'Call', '(Picture not shown)']) {
    fireEvent.press(screen.getByText(text))
  }

  expect(jest.mocked(openBrowserAsync).mock.calls).toEqual([['https://example.org/map']])
  expect(Linking.openURL).not.toHaveBeenCalled()
})

test('a deleted resource says that it is gone', async () => {
  serveLibrary()

  renderScreen(await signInAsLeader(), ResourceScreen, RESOURCE_PARAMS)

  expect(await screen.findByText('No longer here')).toBeOnTheScreen()
})

test('saving over another leader’s edit asks first', async () => {
  serveLibrary(buildResource())
  fakeServer.onPatch().reply(200, buildResource())
  const services = await signInAsLeader()
  renderScreen(services, EditResourceScreen, RESOURCE_PARAMS)
  fireEvent.changeText(await screen.findByLabelText('Procedure'), 'Use the east doors.')
  serveLibrary(buildResource({ version: 2, body: 'Use the west doors.' }))
  await act(() => invalidateTopics(services.queryClient, ['resources']))
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0))
  // TanStack Query notifies the screen from a zero-delay timer.
  await act(() => new Promise((resolve) => setTimeout(resolve)))

  fireEvent.press(screen.getByRole('button', { name: 'Save' }))
  fireEvent.press(await screen.findByRole('button', { name: 'Replace with mine' }))

  await waitFor(() => expect(fakeServer.history.patch).toHaveLength(1))
  expect(JSON.parse(fakeServer.history.patch[0].data)).toEqual({
    revision: {
      baseVersion: 2,
      requiresRetraining: false,
      content: { kind: 'sop', body: 'Use the east doors.' },
    },
  })
})

test('text that was edited after a lost reply replaces the first attempt’s', async () => {
  serveLibrary()
  fakeServer.onPost(matchPath('/resources')).reply(201, buildResource({ body: 'First attempt' }))
  fakeServer.onPatch().reply(200, buildResource())
  const replace = jest.fn()
  const Screen = ({ navigation, route }: ScreenProps<'NewResource'>) => (
    <NewResourceScreen navigation={{ ...navigation, replace }} route={route} />
  )
  renderScreen(await signInAsLeader(), Screen, { kind: 'sop', folder: 'Procedures' })
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Evacuation')
  fireEvent.changeText(screen.getByLabelText('Procedure'), 'Second attempt')

  fireEvent.press(screen.getByRole('button', { name: 'Add to Resources' }))

  await waitFor(() => expect(replace).toHaveBeenCalled())
  expect(JSON.parse(fakeServer.history.patch[0].data).revision.content.body).toBe('Second attempt')
})

test('a file over the limit is refused without an upload', async () => {
  await pickPdf(51 * 1024 * 1024)

  expect(await screen.findByText(/That’s too large/)).toBeOnTheScreen()
  expect(fakeServer.history.post).toEqual([])
})

test('Cancel upload aborts the request and deletes the picked copy', async () => {
  fakeServer.onPost(matchPath('/media')).reply(({ signal, onUploadProgress }) => {
    onUploadProgress?.({ progress: 0.4, loaded: 4, bytes: 4, lengthComputable: true })
    return new Promise((resolve) => signal?.addEventListener?.('abort', () => resolve([499])))
  })
  const { deleteFile } = await pickPdf(10)
  await screen.findByText('Uploading, 40%')

  fireEvent.press(screen.getByRole('button', { name: 'Cancel upload' }))

  await screen.findByRole('button', { name: 'Choose a file' })
  expect(fakeServer.history.post[0].signal?.aborted).toBe(true)
  expect(deleteFile).toHaveBeenCalledWith('file:///picked.pdf')
})

test('a failed upload is retried with the same media id', async () => {
  fakeServer.onPost(matchPath('/media')).networkErrorOnce()
  fakeServer.onPost(matchPath('/media')).reply(201, {})
  await pickPdf(10)

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }))

  await screen.findByText('Uploaded')
  const [firstRequest, secondRequest] = fakeServer.history.post
  expect(secondRequest.url).toBe(firstRequest.url)
})
