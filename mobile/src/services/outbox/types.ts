import type { ErrorCode } from '../../api/errors'
import type { AppServices } from '../appServices'

export interface SendContext {
  services: AppServices
  /** Aborted when the entry is removed or the user's session ends. */
  signal: AbortSignal
  /** `fraction` is from 0 to 1. */
  reportProgress: (fraction: number) => void
}

/** A kind of queued write. `send` must be idempotent, because a lost reply repeats it. */
export interface OutboxOperation<Payload> {
  /** Stored with each entry, so it must stay the same in later releases. */
  kind: string
  send(payload: Payload, context: SendContext): Promise<void>
}

export interface OutboxEntry<Payload = unknown> {
  id: string
  kind: string
  /** The entries of a group, such as a conversation or a report, are sent one at a time in order. */
  groupId: string
  sequence: number
  payload: Payload
  /** `failed` is a permanent refusal, which only the user retries. */
  status: 'pending' | 'failed'
  /** Why the latest attempt did not succeed. */
  errorCode: ErrorCode | null
}

export interface OutboxState {
  entries: OutboxEntry[]
  progressById: Record<string, number>
}
