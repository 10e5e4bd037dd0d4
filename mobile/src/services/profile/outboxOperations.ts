import type { OutboxOperation } from '../outbox/types'

export const PROFILE_OPERATIONS: OutboxOperation<never>[] = []
