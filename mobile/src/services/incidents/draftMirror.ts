/** Copies the author's drafts from the server, so that all of them open and are found offline. */
import { getErrorCode } from '../../api/errors'
import { listIncidents, readIncidentDraft } from '../../api/generated/sdk.gen'
import type { IncidentDraftRead } from '../../api/generated/types.gen'
import type { AppServices } from '../appServices'
import { buildDraft, type Draft, isBackedUp } from './draft'
import {
  deletePhotoFiles,
  eraseDraft,
  readDraft,
  readDrafts,
  runWithDraftLock,
  writeDraft,
} from './draftStorage'

const openDraftIds: string[] = []

/**
 * Excludes a draft from mirroring while a form shows it: under a newer base revision, the form's
 * older text would overwrite another phone's edit. Returns a function that ends the exclusion.
 */
export function markDraftOpen(draftId: string): () => void {
  openDraftIds.push(draftId)
  return () => void openDraftIds.splice(openDraftIds.indexOf(draftId), 1)
}

export async function mirrorDrafts(services: AppServices, signal: AbortSignal): Promise<void> {
  // Read first: a draft that changes after this may be newer than the server's list.
  const drafts = await runWithDraftLock(() => readDrafts(services))
  const revisionsById = await listServerRevisions(signal)

  for (const draft of drafts.filter(isReplaceable)) {
    const serverRevision = revisionsById.get(draft.serverId)
    if (serverRevision === undefined || isDuplicate(draft, drafts)) {
      await replaceDraft(services, draft, null, signal)
    } else if (serverRevision !== draft.baseRevision) {
      await replaceDraft(services, draft, await fetchDraft(draft.serverId, signal), signal)
    }
  }
  for (const serverId of revisionsById.keys()) {
    const serverDraft = !hasServerId(drafts, serverId) && (await fetchDraft(serverId, signal))
    if (serverDraft) {
      await addDraft(services, serverDraft, signal)
    }
  }
}

function isReplaceable(draft: Draft): boolean {
  return isBackedUp(draft) && !openDraftIds.includes(draft.id)
}

function hasServerId(drafts: Draft[], serverId: string): boolean {
  return drafts.some((draft) => draft.serverId === serverId)
}

/** A copy can be mirrored before the reply that names it arrives. One of the two is then kept. */
function isDuplicate(draft: Draft, drafts: Draft[]): boolean {
  const sameDrafts = drafts.filter(({ serverId }) => serverId === draft.serverId)
  return draft !== (sameDrafts.find((other) => !isReplaceable(other)) ?? sameDrafts[0])
}

async function listServerRevisions(signal: AbortSignal): Promise<Map<string, number>> {
  const revisionsById = new Map<string, number>()
  let cursor: string | null = null
  do {
    const { data: page }: Awaited<ReturnType<typeof listIncidents<true>>> = await listIncidents({
      query: { tab: 'drafts', cursor },
      signal,
    })
    page.items.forEach(({ id, revision }) => revisionsById.set(id, revision))
    cursor = page.nextCursor
  } while (cursor)
  return revisionsById
}

/** Resolves to null if the draft was submitted or deleted since it was listed. */
async function fetchDraft(id: string, signal: AbortSignal): Promise<IncidentDraftRead | null> {
  try {
    return (await readIncidentDraft({ path: { incident_id: id }, signal })).data
  } catch (error) {
    if (getErrorCode(error) === 'not_found') {
      return null
    }
    throw error
  }
}

function replaceDraft(
  services: AppServices,
  expected: Draft,
  serverDraft: IncidentDraftRead | null,
  signal: AbortSignal,
): Promise<void> {
  return runWithDraftLock(async () => {
    const draft = await readDraft(services, expected.id)
    if (draft?.revision !== expected.revision || !isReplaceable(draft) || signal.aborted) {
      return
    }
    if (serverDraft) {
      await writeDraft(services, { ...convertServerDraft(serverDraft), id: draft.id })
      deletePhotoFiles(services, draft.photos)
    } else {
      await eraseDraft(services, draft)
    }
  })
}

function addDraft(
  services: AppServices,
  serverDraft: IncidentDraftRead,
  signal: AbortSignal,
): Promise<void> {
  return runWithDraftLock(async () => {
    if (!hasServerId(await readDrafts(services), serverDraft.id) && !signal.aborted) {
      await writeDraft(services, convertServerDraft(serverDraft))
    }
  })
}

function convertServerDraft(serverDraft: IncidentDraftRead): Draft {
  const { id, revision, updatedAt, shift, photos, isLinkedToWatchlist: _, ...fields } = serverDraft
  return {
    ...buildDraft(fields),
    serverId: id,
    baseRevision: revision,
    revision: revision + 1,
    isSynced: true,
    shift,
    photos: photos.map((photo) => ({ id: photo.id, isLocal: false, isUploaded: !!photo.url })),
    updatedAt,
  }
}
