import { t } from 'i18next'

import { getErrorCode } from '../../api/errors'
import { deleteIncidentDraft, saveIncidentDraft, submitIncident } from '../../api/generated/sdk.gen'
import type { DraftSaveRead, IncidentSave } from '../../api/generated/types.gen'
import { recordSubmission } from '../../stores/submissionStore'
import { showSuccessToast } from '../../utils/toasts'
import type { AppServices } from '../appServices'
import type { OutboxOperation, SendContext } from '../outbox/types'
import { invalidateTopics } from '../queryClient'
import { type Draft, isAwaitingUpload } from './draft'
import { eraseDraft, readDraft, runWithDraftLock, writeDraft } from './draftStorage'

interface SyncPayload {
  draftId: string
  /** Groups a burst of keystrokes into one request. */
  delayMs: number
}

/** Sends the stored draft as it is at that moment. A draft has one entry, under its own id. */
export const SYNC_OPERATION: OutboxOperation<SyncPayload> = {
  kind: 'incidentSync',
  async send({ draftId, delayMs }, context) {
    await waitUnlessAborted(delayMs, context.signal)
    if (!context.signal.aborted) {
      await syncDraft(draftId, context)
    }
  },
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs)
    signal.addEventListener('abort', () => {
      clearTimeout(timer)
      resolve()
    })
  })
}

/** Stores `draft` as a new revision and queues its sync. Requires the draft lock. */
export async function commitDraft(services: AppServices, draft: Draft, delayMs = 0): Promise<void> {
  const { id } = draft
  // Storage applies writes in call order: a crash cannot leave a revision without its entry.
  await Promise.all([
    services.outbox.enqueue(SYNC_OPERATION, { id, groupId: id, payload: { draftId: id, delayMs } }),
    writeDraft(services, { ...draft, revision: draft.revision + 1, isSynced: false }),
  ])
}

/** Applies `update` to the stored draft, unless it is gone or the attempt was aborted. */
export function updateAfterReply(
  draftId: string,
  { services, signal }: SendContext,
  update: (draft: Draft) => Promise<void>,
): Promise<void> {
  return runWithDraftLock(async () => {
    const draft = await readDraft(services, draftId)
    if (draft && !signal.aborted) {
      await update(draft)
    }
  })
}

async function syncDraft(draftId: string, context: SendContext): Promise<void> {
  const draft = await runWithDraftLock(() => readDraft(context.services, draftId))
  if (!draft || context.signal.aborted) {
    return
  }
  if (draft.intent === 'delete') {
    await sendDeletion(draft, context)
  } else if (draft.intent === 'submit' && !draft.photos.some(isAwaitingUpload)) {
    await sendSubmission(draft, context)
  } else if (!draft.isSynced) {
    // A submission that waits for photos saves its text meanwhile. Each upload queues a sync.
    await sendSave(draft, context)
  }
}

function buildRequest(draft: Draft, signal: AbortSignal) {
  const body: IncidentSave = {
    baseRevision: draft.baseRevision,
    revision: draft.revision,
    content: { ...draft.fields, photoIds: draft.photos.map(({ id }) => id) },
  }
  return { path: { incident_id: draft.serverId }, body, signal }
}

async function sendSave(sent: Draft, context: SendContext): Promise<void> {
  const { services, signal } = context
  const { data: reply } = await saveIncidentDraft(buildRequest(sent, signal))
  await updateAfterReply(sent.id, context, (draft) =>
    writeDraft(services, applySaveReply(draft, sent.revision, reply)),
  )
  if (reply.outcome === 'superseded') {
    await syncDraft(sent.id, context)
  } else if (reply.outcome !== 'saved') {
    void invalidateTopics(services.queryClient, ['incidents'])
  }
  if (reply.outcome === 'saved_as_copy') {
    showSuccessToast(t('incidents.savedAsCopy'))
  }
}

function applySaveReply(draft: Draft, sentRevision: number, reply: DraftSaveRead): Draft {
  return {
    ...draft,
    serverId: reply.id,
    // With the old base, a later edit of a submitted report is a conflict and is kept as a copy.
    baseRevision: reply.outcome === 'already_submitted' ? draft.baseRevision : reply.revision,
    revision: Math.max(draft.revision, reply.revision + 1),
    isSynced: draft.revision === sentRevision && reply.outcome !== 'superseded',
  }
}

async function sendSubmission(sent: Draft, context: SendContext): Promise<void> {
  const { services, signal } = context
  const { data: report } = await submitIncident(buildRequest(sent, signal))
  await updateAfterReply(sent.id, context, async (draft) => {
    recordSubmission(draft.id, report.id)
    await eraseDraft(services, draft)
    showSuccessToast(t('incidents.sent', { number: report.number }))
  })
  void invalidateTopics(services.queryClient, ['incidents'])
}

async function sendDeletion(sent: Draft, context: SendContext): Promise<void> {
  const { services, signal } = context
  try {
    await deleteIncidentDraft({
      path: { incident_id: sent.serverId },
      query: { baseRevision: sent.baseRevision },
      signal,
    })
  } catch (error) {
    // Another phone has since changed or submitted the draft, and its version stays.
    if (!['draft_changed', 'already_submitted'].includes(getErrorCode(error))) {
      throw error
    }
  }
  await updateAfterReply(sent.id, context, (draft) => eraseDraft(services, draft))
  void invalidateTopics(services.queryClient, ['incidents'])
}
