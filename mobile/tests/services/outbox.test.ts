import { waitFor } from '@testing-library/react-native'

import { CodedError, type ErrorCode } from '../../src/api/errors'
import { Outbox } from '../../src/services/outbox/Outbox'
import type { OutboxOperation } from '../../src/services/outbox/types'
import { launchServices } from '../support/services'

const outboxes: Outbox[] = []
afterEach(() => outboxes.splice(0).forEach((outbox) => outbox.unload()))

/** An outbox whose one operation records each text, unless `failures` names a code for it. */
async function createOutbox() {
  const services = await launchServices()
  const sent: string[] = []
  const failures: Record<string, ErrorCode | undefined> = {}
  const delays: Record<string, Promise<void> | undefined> = {}
  const operation: OutboxOperation<string> = {
    kind: 'text',
    async send(text) {
      await delays[text]
      if (failures[text]) {
        throw new CodedError(failures[text])
      }
      sent.push(text)
    },
  }
  function openOutbox(): Outbox {
    outboxes.push(new Outbox(services.storage.durable, [operation], () => services))
    return outboxes[outboxes.length - 1]
  }
  const outbox = openOutbox()
  return {
    outbox,
    storage: services.storage.durable,
    openOutbox,
    sent,
    failures,
    enqueueText: (text: string, { id = text, groupId = 'group' } = {}) =>
      outbox.enqueue(operation, { id, groupId, payload: text }),
    listStatuses: () => outbox.listEntries(operation).map(({ status }) => status),
    delayText(text: string): () => void {
      let release = () => {}
      delays[text] = new Promise((resolve) => (release = resolve))
      return release
    },
  }
}

test('a slow entry is not overtaken within its group', async () => {
  const { enqueueText, delayText, sent } = await createOutbox()
  const release = delayText('Lock the doors')
  await enqueueText('Lock the doors')
  await enqueueText('All clear')

  release()

  await waitFor(() => expect(sent).toEqual(['Lock the doors', 'All clear']))
})

test('a slow entry does not hold up another group', async () => {
  const { enqueueText, delayText, sent } = await createOutbox()
  delayText('photo')
  await enqueueText('photo')

  await enqueueText('message', { groupId: 'other' })

  await waitFor(() => expect(sent).toEqual(['message']))
})

test('an entry is retried by itself after a lost connection', async () => {
  const { outbox, enqueueText, failures, sent } = await createOutbox()
  failures.report = 'unreachable'
  await enqueueText('report')
  await waitFor(() => expect(outbox.store.getState().entries[0].errorCode).toBe('unreachable'))

  failures.report = undefined

  await waitFor(() => expect(sent).toEqual(['report']))
})

test('unsent entries go out in order after a restart', async () => {
  const { outbox, openOutbox, enqueueText, failures, sent } = await createOutbox()
  failures.first = 'unreachable'
  await enqueueText('first', { id: 'z' })
  await enqueueText('second', { id: 'a' })
  outbox.unload()
  failures.first = undefined

  const restartedOutbox = openOutbox()
  await restartedOutbox.load()
  restartedOutbox.retryPending()

  await waitFor(() => expect(sent).toEqual(['first', 'second']))
})

test('a refused message stays as failed and holds up nothing', async () => {
  const { enqueueText, failures, listStatuses, sent } = await createOutbox()
  failures.refused = 'forbidden'

  await enqueueText('refused')
  await enqueueText('next')

  await waitFor(() => expect([sent, listStatuses()]).toEqual([['next'], ['failed']]))
})

test('an entry that is replaced while it is being sent is sent again', async () => {
  const { enqueueText, delayText, sent } = await createOutbox()
  const release = delayText('He fel')
  await enqueueText('He fel', { id: 'draft' })
  await enqueueText('He fell', { id: 'draft' })

  release()

  await waitFor(() => expect(sent).toEqual(['He fel', 'He fell']))
})

test('an entry that is queued after unload waits behind the stored ones', async () => {
  const { outbox, enqueueText, failures, sent } = await createOutbox()
  failures.first = 'unreachable'
  await enqueueText('first')
  outbox.unload()
  await enqueueText('late')
  failures.first = undefined

  await outbox.load()
  outbox.retryPending()

  await waitFor(() => expect(sent).toEqual(['first', 'late']))
})

test('an entry that cannot be stored is still sent', async () => {
  const { storage, enqueueText, sent } = await createOutbox()
  jest.spyOn(storage, 'write').mockRejectedValue(new Error('Disk full'))

  await expect(enqueueText('report')).rejects.toThrow('Disk full')

  await waitFor(() => expect(sent).toEqual(['report']))
})

test('an entry of an unknown kind holds up nothing', async () => {
  const { outbox, enqueueText, sent } = await createOutbox()
  const unknownOperation = { kind: 'unknown', send: jest.fn() }
  await outbox.enqueue(unknownOperation, { id: 'unknown', groupId: 'group', payload: null })

  await enqueueText('next')

  await waitFor(() => expect(sent).toEqual(['next']))
})
