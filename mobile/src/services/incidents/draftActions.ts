/** What the author does with a draft. Each action is stored first, and works offline. */
import { CodedError } from '../../api/errors'
import type { AppServices } from '../appServices'
import type { Draft } from './draft'
import { readDraft, runWithDraftLock } from './draftStorage'
import { enqueueUpload } from './photoOperation'
import { commitDraft } from './syncOperation'

const AUTOSAVE_DELAY_MS = 800

/** By draft id, the save that waits for the lock. */
const waitingSaves = new Map<string, { edited: Draft; result: Promise<void> }>()

/** Stores the fields and shift of `edited`. A draft that is not stored yet is created. */
export function saveDraft(services: AppServices, edited: Draft): Promise<void> {
  // Keystrokes share one waiting save, so that slow storage is never more than one write behind.
  const save = waitingSaves.get(edited.id) ?? {
    edited,
    result: runWithDraftLock((): Promise<void> => {
      waitingSaves.delete(edited.id)
      return storeEdit(services, save.edited)
    }),
  }
  save.edited = edited
  waitingSaves.set(edited.id, save)
  return save.result
}

async function storeEdit(services: AppServices, edited: Draft): Promise<void> {
  const draft = (await readDraft(services, edited.id)) ?? edited
  if (draft.intent === 'save') {
    const { fields, shift } = edited
    const updatedAt = new Date().toISOString()
    await commitDraft(services, { ...draft, fields, shift, updatedAt }, AUTOSAVE_DELAY_MS)
  }
}

/** Runs `update` on the stored draft under the lock. Rejects with `not_found` if there is none. */
export function updateDraft(
  services: AppServices,
  draftId: string,
  update: (draft: Draft) => Promise<void>,
): Promise<void> {
  return runWithDraftLock(async () => {
    const draft = await readDraft(services, draftId)
    if (!draft) {
      throw new CodedError('not_found')
    }
    await update(draft)
  })
}

/** Locks the draft's text, because the server ignores any change after it has the submission. */
export function submitDraft(services: AppServices, draftId: string): Promise<void> {
  return updateDraft(services, draftId, (draft) =>
    commitDraft(services, { ...draft, intent: 'submit' }),
  )
}

/** Makes a submission that the server refused editable again. */
export function reopenRefusedDraft(services: AppServices, draftId: string): Promise<void> {
  return updateDraft(services, draftId, async (draft) => {
    if (findSyncEntry(services, draftId)?.status !== 'failed') {
      throw new CodedError('already_submitted')
    }
    await commitDraft(services, { ...draft, intent: 'save' })
  })
}

export function deleteDraft(services: AppServices, draftId: string): Promise<void> {
  return updateDraft(services, draftId, async (draft) => {
    await commitDraft(services, { ...draft, intent: 'delete' })
    await Promise.all(draft.photos.map(({ id }) => services.outbox.remove(id)))
  })
}

/** Tries the draft and its photos again now. */
export function retryDraft(services: AppServices, draftId: string): Promise<void> {
  return updateDraft(services, draftId, async (draft) => {
    if (findSyncEntry(services, draftId)?.errorCode === 'photo_missing') {
      await uploadPhotosAgain(services, draft)
    }
    const entryIds = [...draft.photos.map(({ id }) => id), draftId]
    await Promise.all(entryIds.map((id) => services.outbox.retry(id)))
  })
}

/** Sends the draft now. Resolves to its id on the server, or rejects with the attempt's failure. */
export async function syncDraftNow(services: AppServices, draftId: string): Promise<string> {
  await updateDraft(services, draftId, (draft) => commitDraft(services, draft))
  services.outbox.retryPending()
  await waitForSyncAttempt(services, draftId)
  const draft = await readDraft(services, draftId)
  if (!draft) {
    throw new CodedError('not_found')
  }
  return draft.serverId
}

function findSyncEntry({ outbox }: AppServices, draftId: string) {
  return outbox.store.getState().entries.find(({ id }) => id === draftId)
}

function waitForSyncAttempt(services: AppServices, draftId: string): Promise<void> {
  return new Promise((resolve, reject) => {
    function checkEntry(): void {
      const entry = findSyncEntry(services, draftId)
      if (!entry) {
        unsubscribe()
        resolve()
      } else if (entry.errorCode) {
        unsubscribe()
        reject(new CodedError(entry.errorCode))
      }
    }
    const unsubscribe = services.outbox.store.subscribe(checkEntry)
    checkEntry()
  })
}

async function uploadPhotosAgain(services: AppServices, draft: Draft): Promise<void> {
  const photos = draft.photos.map((photo) =>
    photo.isLocal ? { ...photo, isUploaded: false } : photo,
  )
  const localPhotos = photos.filter(({ isLocal }) => isLocal)
  await Promise.all(localPhotos.map(({ id }) => enqueueUpload(services, draft.id, id)))
  await commitDraft(services, { ...draft, photos })
}
