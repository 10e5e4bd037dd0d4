import { createStore } from 'zustand'

import { getErrorCode, isTransientError } from '../../api/errors'
import type { AppServices } from '../appServices'
import type { StorageArea } from '../encryptedStorage'
import type { OutboxEntry, OutboxOperation, OutboxState } from './types'

const KEY_PREFIX = 'outbox:'
const FIRST_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 30_000

/** The durable queue of writes that must survive a bad signal and a restart. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({ entries: [], progressById: {} }))
  private readonly attemptsByGroup = new Map<string, { id: string; controller: AbortController }>()
  private readonly waitingGroupIds = new Set<string>()
  private isUnloaded = false
  private lastSequence = 0
  private retryDelayMs = FIRST_RETRY_DELAY_MS
  private retryTimer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly storage: StorageArea,
    private readonly operations: OutboxOperation<never>[],
    private readonly getServices: () => AppServices,
  ) {}

  /** Reads the stored entries. Sending starts at the next `retryPending` or `enqueue`. */
  async load(): Promise<void> {
    const entries = await this.storage.readAll<OutboxEntry>(KEY_PREFIX)
    this.store.setState({ entries: entries.sort((a, b) => a.sequence - b.sequence) })
    this.lastSequence = Math.max(this.lastSequence, entries.at(-1)?.sequence ?? 0)
    this.isUnloaded = false
  }

  /** Stops sending until the next `load`, and forgets the entries, which stay in storage. */
  unload(): void {
    this.isUnloaded = true
    this.attemptsByGroup.forEach(({ controller }) => controller.abort())
    this.store.setState({ entries: [], progressById: {} })
    this.retryPending()
  }

  listEntries<Payload>(operation: OutboxOperation<Payload>): OutboxEntry<Payload>[] {
    return filterEntries(this.store.getState().entries, operation)
  }

  /** Resolves once the entry is stored. An entry with the same `id` is replaced in its position. */
  async enqueue<Payload>(
    operation: OutboxOperation<Payload>,
    { id, groupId, payload }: Pick<OutboxEntry<Payload>, 'id' | 'groupId' | 'payload'>,
  ): Promise<void> {
    const sequence = this.findEntry(id)?.sequence ?? ++this.lastSequence
    const { kind } = operation
    // With a full disk the entry is only in memory, and sending it is the way to keep it.
    await this.saveEntry({
      id,
      kind,
      groupId,
      sequence,
      payload,
      status: 'pending',
      errorCode: null,
    }).finally(() => this.sendReadyEntries())
  }

  /** Tries a failed or waiting entry again now. */
  async retry(id: string): Promise<void> {
    const entry = this.findEntry(id)
    if (entry) {
      await this.saveEntry({ ...entry, status: 'pending', errorCode: null }).finally(() =>
        this.retryPending(),
      )
    }
  }

  async remove(id: string): Promise<void> {
    this.attemptsByGroup.forEach((attempt) => attempt.id === id && attempt.controller.abort())
    await this.deleteEntry(id).finally(() => this.sendReadyEntries())
  }

  /** Ends the backoff, for when the connection has returned. */
  retryPending(): void {
    clearTimeout(this.retryTimer)
    this.retryTimer = undefined
    this.waitingGroupIds.clear()
    this.sendReadyEntries()
  }

  private sendReadyEntries(): void {
    if (this.isUnloaded) {
      return
    }
    const blockedGroupIds = new Set([...this.attemptsByGroup.keys(), ...this.waitingGroupIds])
    for (const entry of this.store.getState().entries) {
      if (entry.status === 'pending' && !blockedGroupIds.has(entry.groupId)) {
        void this.sendEntry(entry)
        blockedGroupIds.add(entry.groupId)
      }
    }
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const controller = new AbortController()
    this.attemptsByGroup.set(entry.groupId, { id: entry.id, controller })
    // False once the entry was replaced, removed or unloaded during the attempt.
    const isCurrent = () => this.findEntry(entry.id) === entry
    try {
      await this.getOperation(entry).send(entry.payload as never, {
        services: this.getServices(),
        signal: controller.signal,
        reportProgress: (fraction) => this.setProgress(entry.id, fraction),
      })
      this.retryDelayMs = FIRST_RETRY_DELAY_MS
      if (isCurrent()) {
        await this.deleteEntry(entry.id)
      }
    } catch (error) {
      const status = isTransientError(error) ? 'pending' : 'failed'
      if (status === 'pending') {
        this.scheduleRetry(entry.groupId)
      }
      if (isCurrent()) {
        await this.saveEntry({ ...entry, status, errorCode: getErrorCode(error) })
      }
    } finally {
      this.setProgress(entry.id, undefined)
      this.attemptsByGroup.delete(entry.groupId)
      this.sendReadyEntries()
    }
  }

  private scheduleRetry(groupId: string): void {
    this.waitingGroupIds.add(groupId)
    if (!this.retryTimer) {
      this.retryTimer = setTimeout(() => this.retryPending(), this.retryDelayMs)
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS)
    }
  }

  private getOperation(entry: OutboxEntry): OutboxOperation<never> {
    const operation = this.operations.find(({ kind }) => kind === entry.kind)
    if (!operation) {
      throw new Error(`No outbox operation has kind "${entry.kind}".`)
    }
    return operation
  }

  private findEntry(id: string): OutboxEntry | undefined {
    return this.store.getState().entries.find((entry) => entry.id === id)
  }

  private saveEntry(entry: OutboxEntry): Promise<void> {
    this.store.setState(({ entries }) => ({
      entries: [...entries.filter(({ id }) => id !== entry.id), entry].sort(
        (a, b) => a.sequence - b.sequence,
      ),
    }))
    return this.storage.write(KEY_PREFIX + entry.id, entry)
  }

  private deleteEntry(id: string): Promise<void> {
    this.store.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) }))
    return this.storage.remove(KEY_PREFIX + id)
  }

  private setProgress(id: string, fraction: number | undefined): void {
    const { [id]: _previous, ...others } = this.store.getState().progressById
    this.store.setState({
      progressById: fraction === undefined ? others : { ...others, [id]: fraction },
    })
  }
}

export function filterEntries<Payload>(
  entries: OutboxEntry[],
  operation: OutboxOperation<Payload>,
): OutboxEntry<Payload>[] {
  return entries.filter((entry) => entry.kind === operation.kind) as OutboxEntry<Payload>[]
}
