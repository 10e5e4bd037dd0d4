import { createFakeFileStore } from '../../dev/fakes/fileStore'
import type { AppServices } from '../../src/services/appServices'
import { retryDraft, submitDraft } from '../../src/services/incidents/draftActions'
import { pickDraftPhotos, removePhoto } from '../../src/services/incidents/draftPhotos'
import { fakeServer, matchPath } from '../support/fakeServer'
import { launchServices, signIn } from '../support/services'
import {
  acceptSave,
  createDraft,
  DRAFT_PATH,
  listSaves,
  listStoredDrafts,
  listSubmissions,
  runOutbox,
  SUBMISSION,
  SUBMIT_PATH,
} from './support'

const MEDIA_PATH = matchPath('/media')

let services: AppServices
let draftId: string

async function addPhotos(count: number): Promise<string[]> {
  const photos = Array.from({ length: count }, () => ({ uri: 'picked.jpg', width: 4, height: 3 }))
  services.device.photoPicker.pickPhotos = async () => photos
  await pickDraftPhotos(services, draftId, 'library', count)
  const [draft] = await listStoredDrafts(services)
  return draft.photos.map(({ id }) => id)
}

async function submitWithSecondPhotoRefused(): Promise<string[]> {
  let uploadCount = 0
  fakeServer
    .onPost(MEDIA_PATH)
    .reply(() => (++uploadCount === 2 ? [415, { code: 'unsupported_file' }] : [201, {}]))
  const photoIds = await addPhotos(3)
  await submitDraft(services, draftId)
  await runOutbox()
  return photoIds
}

beforeEach(async () => {
  jest.useFakeTimers()
  const state = {}
  const fileStore = { ...createFakeFileStore(state), createFormPart: async () => new Blob([]) }
  services = await signIn(await launchServices(state, { fileStore }))
  fakeServer.onPut(DRAFT_PATH).reply(acceptSave)
  fakeServer.onPost(MEDIA_PATH).reply(201, {})
  fakeServer.onPost(SUBMIT_PATH).reply(200, SUBMISSION)
  draftId = (await createDraft(services)).id
})

afterEach(() => void jest.useRealTimers())

test('a failed photo delays the submission, while the text is saved', async () => {
  await submitWithSecondPhotoRefused()

  expect(listSubmissions()).toEqual([])
  expect(listSaves().at(-1)?.content.narrative).toBe('First')
  expect(services.outbox.store.getState().entries).toMatchObject([{ status: 'failed' }])
})

test('retrying the failed photo files the report with all three', async () => {
  const photoIds = await submitWithSecondPhotoRefused()

  await retryDraft(services, draftId)
  await runOutbox()

  expect(listSubmissions()).toMatchObject([{ content: { photoIds } }])
})

test('removing the failed photo files the report with the other two', async () => {
  const [firstId, secondId, thirdId] = await submitWithSecondPhotoRefused()

  await removePhoto(services, draftId, secondId)
  await runOutbox()

  expect(listSubmissions()).toMatchObject([{ content: { photoIds: [firstId, thirdId] } }])
})

test('an uploaded photo cannot be removed from a submitted report', async () => {
  const photoIds = await submitWithSecondPhotoRefused()

  await removePhoto(services, draftId, photoIds[0])

  expect((await listStoredDrafts(services))[0].photos).toHaveLength(3)
})

test('photo files stay on the phone until the report is filed', async () => {
  await addPhotos(2)
  await runOutbox()
  expect(services.device.fileStore.listFileNames('outbox')).toHaveLength(2)

  await submitDraft(services, draftId)
  await runOutbox()

  expect(services.device.fileStore.listFileNames('outbox')).toEqual([])
})

test('a retry after photo_missing uploads the photo again', async () => {
  await addPhotos(1)
  fakeServer.onPost(SUBMIT_PATH).reply(409, { code: 'photo_missing' })
  await submitDraft(services, draftId)
  await runOutbox()

  fakeServer.onPost(SUBMIT_PATH).reply(200, SUBMISSION)
  await retryDraft(services, draftId)
  await runOutbox()

  expect(fakeServer.history.post.filter(({ url = '' }) => MEDIA_PATH.test(url))).toHaveLength(2)
  expect(await listStoredDrafts(services)).toEqual([])
})

test('a draft takes at most 10 photos', async () => {
  expect(await addPhotos(11)).toHaveLength(10)
})
