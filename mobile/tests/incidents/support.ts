import type { AxiosRequestConfig } from 'axios'

import type { IncidentDraftRead, IncidentSave } from '../../src/api/generated/types.gen'
import type { AppServices } from '../../src/services/appServices'
import { buildDraft, type Draft, EMPTY_FIELDS } from '../../src/services/incidents/draft'
import { saveDraft } from '../../src/services/incidents/draftActions'
import { readDrafts, runWithDraftLock } from '../../src/services/incidents/draftStorage'
import { fakeServer, matchPath } from '../support/fakeServer'

export const DRAFT_PATH = matchPath('/incidents/[^/]+/draft')
export const SUBMIT_PATH = matchPath('/incidents/[^/]+/submit')
export const SUBMISSION = { id: 'report-1', number: '2027-004' }

export function readBody(request: AxiosRequestConfig): IncidentSave {
  return JSON.parse(request.data)
}

export function acceptSave(request: AxiosRequestConfig): [number, object] {
  const id = request.url?.split('/').at(-2)
  return [200, { outcome: 'saved', id, revision: readBody(request).revision }]
}

export function listSaves(): IncidentSave[] {
  return fakeServer.history.put.map(readBody)
}

export function listSubmissions(): IncidentSave[] {
  return fakeServer.history.post.filter(({ url = '' }) => SUBMIT_PATH.test(url)).map(readBody)
}

export function listStoredDrafts(services: AppServices): Promise<Draft[]> {
  return runWithDraftLock(() => readDrafts(services))
}

export async function createDraft(services: AppServices, narrative = 'First'): Promise<Draft> {
  const draft = buildDraft({ narrative })
  await saveDraft(services, draft)
  return draft
}

export function editNarrative(
  services: AppServices,
  draft: Draft,
  narrative: string,
): Promise<void> {
  return saveDraft(services, { ...draft, fields: { ...draft.fields, narrative } })
}

/** With fake timers: passes the autosave delay, and lets the requests that follow it finish. */
export async function runOutbox(): Promise<void> {
  await jest.advanceTimersByTimeAsync(5000)
}

export function buildServerDraft(overrides: Partial<IncidentDraftRead>): IncidentDraftRead {
  return {
    ...EMPTY_FIELDS,
    id: 'server-draft',
    revision: 1,
    updatedAt: '2027-01-10T09:00:00-06:00',
    shift: null,
    photos: [],
    isLinkedToWatchlist: null,
    ...overrides,
  }
}
