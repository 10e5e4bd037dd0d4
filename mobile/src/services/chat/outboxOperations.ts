import type { OutboxOperation } from '../outbox/types'

export const CHAT_OPERATIONS: OutboxOperation<never>[] = []
