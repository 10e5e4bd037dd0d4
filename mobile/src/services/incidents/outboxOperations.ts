import type { OutboxOperation } from '../outbox/types'

export const INCIDENT_OPERATIONS: OutboxOperation<never>[] = []
