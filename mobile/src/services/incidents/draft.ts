import { randomUUID } from 'expo-crypto'

import type { IncidentContent, IncidentShiftRead } from '../../api/generated/types.gen'

export const MAX_PHOTO_COUNT = 10

export type DraftFields = Required<Omit<IncidentContent, 'photoIds'>>

export interface DraftPhoto {
  id: string
  /** Whether this phone has the file. A photo that another phone added has none here. */
  isLocal: boolean
  isUploaded: boolean
}

/** A report as the phone holds it, until the server confirms its submission or deletion. */
export interface Draft {
  /** Known only to this phone, and constant. */
  id: string
  /** Changes when the server saves the draft as a copy, after another phone's edit. */
  serverId: string
  /** The last revision that the server returned; 0 until the first save. */
  baseRevision: number
  /** Increases with each change, and always exceeds `baseRevision`. */
  revision: number
  /** Whether the server has `revision`'s content. */
  isSynced: boolean
  /** What the next sync asks of the server. */
  intent: 'save' | 'submit' | 'delete'
  fields: DraftFields
  /** Describes `fields.shiftId` while offline. */
  shift: IncidentShiftRead | null
  photos: DraftPhoto[]
  updatedAt: string
}

export const EMPTY_FIELDS: DraftFields = {
  title: '',
  occurredAt: null,
  campusId: null,
  shiftId: null,
  category: null,
  severity: null,
  location: '',
  narrative: '',
  peopleInvolved: '',
}

export function buildDraft(fields: Partial<DraftFields> = {}): Draft {
  const id = randomUUID()
  return {
    id,
    serverId: id,
    baseRevision: 0,
    revision: 1,
    isSynced: false,
    intent: 'save',
    fields: { ...EMPTY_FIELDS, ...fields },
    shift: null,
    photos: [],
    updatedAt: new Date().toISOString(),
  }
}

export function isAwaitingUpload(photo: DraftPhoto): boolean {
  return photo.isLocal && !photo.isUploaded
}

/** Whether the server has all of the draft, so that deleting the phone's copy loses nothing. */
export function isBackedUp(draft: Draft): boolean {
  return draft.intent === 'save' && draft.isSynced && !draft.photos.some(isAwaitingUpload)
}

export function getPhotoFileName(photoId: string): string {
  return `incident-${photoId}.jpg`
}
