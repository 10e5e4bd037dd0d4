import type { OutboxOperation } from '../outbox/types'
import { PHOTO_OPERATION } from './photoOperation'
import { SYNC_OPERATION } from './syncOperation'

export const INCIDENT_OPERATIONS: OutboxOperation<never>[] = [SYNC_OPERATION, PHOTO_OPERATION]
