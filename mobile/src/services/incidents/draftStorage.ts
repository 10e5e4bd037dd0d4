import { queryOptions } from '@tanstack/react-query'

import type { AppServices } from '../appServices'
import { type Draft, type DraftPhoto, getPhotoFileName } from './draft'

const KEY_PREFIX = 'incidentDraft:'

let lastOperation: Promise<unknown> = Promise.resolve()

/** Serializes read-modify-write sequences, so that a server reply never overwrites a keystroke. */
export function runWithDraftLock<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation)
  lastOperation = result
  return result
}

export function readDraft({ storage }: AppServices, draftId: string): Promise<Draft | null> {
  return storage.durable.read<Draft>(KEY_PREFIX + draftId)
}

export function readDrafts({ storage }: AppServices): Promise<Draft[]> {
  return storage.durable.readAll<Draft>(KEY_PREFIX)
}

/** The screens' view of the stored drafts. `writeDraft` and `eraseDraft` keep it current. */
export function buildStoredDraftsOptions(services: AppServices) {
  return queryOptions({
    queryKey: [{ _id: 'readStoredDrafts' }],
    queryFn: () => runWithDraftLock(() => readDrafts(services)),
    networkMode: 'always',
    staleTime: Infinity,
  })
}

/** Requires the draft lock. */
export async function writeDraft(services: AppServices, draft: Draft): Promise<void> {
  await services.storage.durable.write(KEY_PREFIX + draft.id, draft)
  replaceInView(services, draft.id, [draft])
}

/** Deletes the phone's copy and its photo files. Requires the draft lock. */
export async function eraseDraft(services: AppServices, draft: Draft): Promise<void> {
  await services.storage.durable.remove(KEY_PREFIX + draft.id)
  replaceInView(services, draft.id, [])
  deletePhotoFiles(services, draft.photos)
}

export function getPhotoUri({ device }: AppServices, photoId: string): string {
  return device.fileStore.getFileUri('outbox', getPhotoFileName(photoId))
}

export function deletePhotoFiles(services: AppServices, photos: DraftPhoto[]): void {
  for (const photo of photos.filter(({ isLocal }) => isLocal)) {
    services.device.fileStore.deleteFile(getPhotoUri(services, photo.id))
  }
}

function replaceInView(services: AppServices, draftId: string, replacements: Draft[]): void {
  services.queryClient.setQueryData(
    buildStoredDraftsOptions(services).queryKey,
    (drafts) => drafts && [...drafts.filter(({ id }) => id !== draftId), ...replacements],
  )
}
