import type { IncidentDraftRead } from '../../src/api/generated/types.gen'
import type { AppServices } from '../../src/services/appServices'
import { markDraftOpen, mirrorDrafts } from '../../src/services/incidents/draftMirror'
import { fakeServer, matchPath } from '../support/fakeServer'
import { launchServices, signIn } from '../support/services'
import {
  acceptSave,
  buildServerDraft,
  createDraft,
  DRAFT_PATH,
  editNarrative,
  listStoredDrafts,
  runOutbox,
} from './support'

let services: AppServices

async function mirror(...serverDrafts: IncidentDraftRead[]): Promise<void> {
  fakeServer.onGet(matchPath('/incidents')).reply(200, { items: serverDrafts, nextCursor: null })
  fakeServer
    .onGet(DRAFT_PATH)
    .reply(({ url }) => [200, serverDrafts.find(({ id }) => url?.includes(id))])
  await mirrorDrafts(services, new AbortController().signal)
}

async function listNarratives(): Promise<string[]> {
  return (await listStoredDrafts(services)).map(({ fields }) => fields.narrative).sort()
}

async function createSyncedDraft() {
  const draft = await createDraft(services)
  await runOutbox()
  return draft
}

beforeEach(async () => {
  jest.useFakeTimers()
  services = await signIn(await launchServices())
  fakeServer.onPut(DRAFT_PATH).reply(acceptSave)
})

afterEach(() => void jest.useRealTimers())

test('a draft from another phone is stored once', async () => {
  await mirror(buildServerDraft({ narrative: 'Other phone' }))
  await mirror(buildServerDraft({ narrative: 'Other phone' }))

  expect(await listNarratives()).toEqual(['Other phone'])
})

test('a watchlist link is not stored', async () => {
  await mirror(buildServerDraft({ isLinkedToWatchlist: true }))

  expect(JSON.stringify(await listStoredDrafts(services))).not.toMatch(/watchlist/i)
})

test('a synced draft takes the edit of another phone', async () => {
  const { id } = await createSyncedDraft()

  await mirror(buildServerDraft({ id, revision: 9, narrative: 'Other phone' }))

  expect(await listStoredDrafts(services)).toMatchObject([
    { id, baseRevision: 9, fields: { narrative: 'Other phone' } },
  ])
})

test('a synced draft that the server no longer has is deleted', async () => {
  await createSyncedDraft()

  await mirror()

  expect(await listNarratives()).toEqual([])
})

test('a draft that the server does not have yet is kept', async () => {
  await createDraft(services)

  await mirror()

  expect(await listNarratives()).toEqual(['First'])
})

test('an edit made while the list loads is kept', async () => {
  const draft = await createSyncedDraft()
  fakeServer.onGet(matchPath('/incidents')).reply(async () => {
    await editNarrative(services, draft, 'Second')
    return [200, { items: [], nextCursor: null }]
  })

  await mirrorDrafts(services, new AbortController().signal)

  expect(await listNarratives()).toEqual(['Second'])
})

test('a draft that a form shows is not replaced', async () => {
  const { id } = await createSyncedDraft()
  const markClosed = markDraftOpen(id)

  await mirror(buildServerDraft({ id, revision: 9, narrative: 'Other phone' }))
  markClosed()

  expect(await listNarratives()).toEqual(['First'])
})

test('a copy that was mirrored before its reply arrived is listed once', async () => {
  const { id } = await createDraft(services, 'Mine')
  const serverDrafts = [
    buildServerDraft({ id, revision: 9, narrative: 'Other phone' }),
    buildServerDraft({ id: 'copy', revision: 2, narrative: 'Mine' }),
  ]
  await mirror(...serverDrafts)
  fakeServer.onPut(DRAFT_PATH).reply(200, { outcome: 'saved_as_copy', id: 'copy', revision: 2 })
  await runOutbox()

  await mirror(...serverDrafts)

  expect(await listNarratives()).toEqual(['Mine', 'Other phone'])
})
