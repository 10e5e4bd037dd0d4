import type { AppServices } from '../../src/services/appServices'
import {
  deleteDraft,
  reopenRefusedDraft,
  submitDraft,
  syncDraftNow,
} from '../../src/services/incidents/draftActions'
import { buildAccount } from '../support/accounts'
import { fakeServer, matchPath } from '../support/fakeServer'
import { launchServices, signIn } from '../support/services'
import {
  acceptSave,
  createDraft,
  DRAFT_PATH,
  editNarrative,
  listSaves,
  listStoredDrafts,
  listSubmissions,
  readBody,
  runOutbox,
  SUBMISSION,
  SUBMIT_PATH,
} from './support'

let state: Record<string, string>
let services: AppServices

const listEntries = () => services.outbox.store.getState().entries

async function restartApp(): Promise<void> {
  services.outbox.unload()
  services = await launchServices(state)
  services.outbox.retryPending()
}

beforeEach(async () => {
  jest.useFakeTimers()
  state = {}
  services = await signIn(await launchServices(state))
  fakeServer.onPut(DRAFT_PATH).reply(acceptSave)
})

afterEach(() => void jest.useRealTimers())

describe('saving', () => {
  test('a burst of edits is one request with the last text', async () => {
    const draft = await createDraft(services, 'A')
    await Promise.all(['Ab', 'Abc'].map((text) => editNarrative(services, draft, text)))

    await runOutbox()

    expect(listSaves()).toMatchObject([{ baseRevision: 0, content: { narrative: 'Abc' } }])
    expect(listEntries()).toEqual([])
  })

  test('keystrokes that outpace storage are one write', async () => {
    const draft = await createDraft(services, 'A')
    const write = jest.spyOn(services.storage.durable, 'write')

    await Promise.all(['Ab', 'Abc', 'Abcd'].map((text) => editNarrative(services, draft, text)))

    expect(write.mock.calls.filter(([key]) => key.startsWith('incidentDraft:'))).toMatchObject([
      [expect.any(String), { fields: { narrative: 'Abcd' } }],
    ])
  })

  test('a draft written offline is sent after a restart', async () => {
    fakeServer.onPut(DRAFT_PATH).networkError()
    await createDraft(services)
    await runOutbox()

    fakeServer.onPut(DRAFT_PATH).reply(acceptSave)
    await restartApp()
    await runOutbox()

    expect(await listStoredDrafts(services)).toMatchObject([{ isSynced: true }])
  })

  test('an edit made during a request is sent after it, on the returned revision', async () => {
    const draft = await createDraft(services)
    fakeServer.onPut(DRAFT_PATH).reply(async (request) => {
      if (readBody(request).content.narrative === 'First') {
        await editNarrative(services, draft, 'Second')
      }
      return acceptSave(request)
    })

    await runOutbox()

    const [firstSave, secondSave] = listSaves()
    expect(secondSave).toMatchObject({
      baseRevision: firstSave.revision,
      content: { narrative: 'Second' },
    })
  })

  test('a superseded save is sent again above the returned revision', async () => {
    const draft = await createDraft(services)
    fakeServer.resetHandlers()
    fakeServer.onPut().replyOnce(200, { outcome: 'superseded', id: draft.id, revision: 40 })
    fakeServer.onPut().replyOnce(acceptSave)

    await runOutbox()

    expect(listSaves()[1]).toMatchObject({ revision: 41, content: { narrative: 'First' } })
  })

  test('later saves go to the copy that a conflict made', async () => {
    fakeServer.onPut(DRAFT_PATH).reply(200, { outcome: 'saved_as_copy', id: 'copy', revision: 2 })
    const draft = await createDraft(services)
    await runOutbox()

    await editNarrative(services, draft, 'Second')
    await runOutbox()

    expect(fakeServer.history.put[1].url).toMatch('/incidents/copy/draft')
  })

  test('an edit after another phone submitted keeps its old base revision', async () => {
    const draft = await createDraft(services)
    const reply = { outcome: 'already_submitted', id: draft.id, revision: 2 }
    fakeServer.onPut(DRAFT_PATH).reply(200, reply)
    await runOutbox()

    await editNarrative(services, draft, 'Second')
    await runOutbox()

    expect(listSaves()[1]).toMatchObject({ baseRevision: 0, content: { narrative: 'Second' } })
  })

  test('a refused draft keeps its text and the entry that sign-out warns of', async () => {
    fakeServer.onPut(DRAFT_PATH).reply(422, { code: 'invalid_input' })
    await createDraft(services, 'x'.repeat(5001))

    await runOutbox()

    expect((await listStoredDrafts(services))[0].fields.narrative).toHaveLength(5001)
    expect(listEntries()).toMatchObject([{ status: 'failed' }])
  })

  test('the next user neither sees nor sends a draft left at sign-out', async () => {
    fakeServer.onPost(matchPath('/auth/.*')).reply(204)
    await createDraft(services)
    expect(listEntries()).toHaveLength(1)

    await services.session.signOut()
    await signIn(services, buildAccount('member', 'user-2'))
    await runOutbox()

    expect(await listStoredDrafts(services)).toEqual([])
    expect(listSaves()).toEqual([])
  })

  test('a draft outlives an expired session and is sent at the next sign-in', async () => {
    await createDraft(services)

    await services.session.expire()
    await signIn(services)
    services.outbox.retryPending()
    await runOutbox()

    expect(listSaves()).toMatchObject([{ content: { narrative: 'First' } }])
  })

  test('syncDraftNow resolves to the id that the server returned', async () => {
    fakeServer.onPut(DRAFT_PATH).reply(200, { outcome: 'saved_as_copy', id: 'copy', revision: 3 })
    const draft = await createDraft(services)

    const [serverId] = await Promise.all([syncDraftNow(services, draft.id), runOutbox()])

    expect(serverId).toBe('copy')
  })

  test('syncDraftNow rejects without a connection', async () => {
    fakeServer.onPut(DRAFT_PATH).networkError()
    const draft = await createDraft(services)

    await Promise.all([
      expect(syncDraftNow(services, draft.id)).rejects.toMatchObject({ code: 'unreachable' }),
      runOutbox(),
    ])
  })
})

describe('submitting', () => {
  test('a lost reply keeps the report, and the retry is the same request', async () => {
    fakeServer.onPost(SUBMIT_PATH).timeout()
    const draft = await createDraft(services)
    await submitDraft(services, draft.id)
    await runOutbox()
    expect(await listStoredDrafts(services)).toMatchObject([{ intent: 'submit' }])

    fakeServer.onPost(SUBMIT_PATH).reply(200, SUBMISSION)
    await restartApp()
    await runOutbox()

    expect(listSubmissions().at(-1)).toEqual(listSubmissions()[0])
    expect(await listStoredDrafts(services)).toEqual([])
  })

  test('a late autosave does not change a submitted report', async () => {
    fakeServer.onPost(SUBMIT_PATH).reply(200, SUBMISSION)
    const draft = await createDraft(services, 'Reviewed')
    await submitDraft(services, draft.id)

    await editNarrative(services, draft, 'Late')
    await runOutbox()

    expect(listSubmissions()).toMatchObject([{ content: { narrative: 'Reviewed' } }])
  })

  test('a report that may have arrived cannot be reopened', async () => {
    fakeServer.onPost(SUBMIT_PATH).timeout()
    const draft = await createDraft(services)
    await submitDraft(services, draft.id)
    await runOutbox()

    await expect(reopenRefusedDraft(services, draft.id)).rejects.toThrow('already_submitted')
  })

  test('a refused report can be reopened with its text', async () => {
    fakeServer.onPost(SUBMIT_PATH).reply(422, { code: 'incident_incomplete' })
    const draft = await createDraft(services)
    await submitDraft(services, draft.id)
    await runOutbox()

    await reopenRefusedDraft(services, draft.id)

    expect(await listStoredDrafts(services)).toMatchObject([
      { intent: 'save', fields: { narrative: 'First' } },
    ])
  })
})

describe('deleting', () => {
  test.each([
    [204, undefined],
    [409, { code: 'draft_changed' }],
    [409, { code: 'already_submitted' }],
  ])('the phone forgets the draft after a reply of %d %j', async (status, body) => {
    fakeServer.onDelete(DRAFT_PATH).reply(status, body)
    const draft = await createDraft(services)
    await runOutbox()

    await deleteDraft(services, draft.id)
    await runOutbox()

    expect(fakeServer.history.delete[0].url).toMatch(`baseRevision=${listSaves()[0].revision}`)
    expect(await listStoredDrafts(services)).toEqual([])
    expect(listEntries()).toEqual([])
  })
})
