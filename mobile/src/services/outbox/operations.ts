import { CHAT_OPERATIONS } from '../chat/outboxOperations'
import { INCIDENT_OPERATIONS } from '../incidents/outboxOperations'
import { PROFILE_OPERATIONS } from '../profile/outboxOperations'
import type { OutboxOperation } from './types'

export const OUTBOX_OPERATIONS: OutboxOperation<never>[] = [
  ...CHAT_OPERATIONS,
  ...INCIDENT_OPERATIONS,
  ...PROFILE_OPERATIONS,
]
