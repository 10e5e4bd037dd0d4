import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryGate } from '../../components/layouts/QueryGate'
import { useOpenDraft } from '../../hooks/incidents/drafts'
import { useBuildNewDraft } from '../../hooks/incidents/formDefaults'
import type { ScreenProps } from '../../navigation/types'
import { useSubmissionStore } from '../../stores/submissionStore'
import { DraftEditor } from './DraftEditor'
import { MissingDraftView } from './MissingDraftView'
import { PendingReportView } from './PendingReportView'
import { ReportView } from './ReportView'

/** Follows one report from its form, through the outbox, to its filed version. */
export function IncidentFormScreen({ route }: ScreenProps<'IncidentForm'>) {
  const { t } = useTranslation()
  // Read once: the form's values belong to the draft that it opened with.
  const [{ draftId, content }] = useState(route.params ?? {})
  const buildNewDraft = useBuildNewDraft()
  const [newDraft] = useState(() => buildNewDraft(content))
  const query = useOpenDraft(draftId ?? newDraft.id)
  const reportId = useSubmissionStore((reportIds) => reportIds[draftId ?? newDraft.id])
  const title = t(draftId ? 'incidents.editDraft' : 'incidents.newReport')

  if (reportId) {
    return <ReportView incidentId={reportId} />
  }
  return (
    <QueryGate title={title} query={query}>
      {(storedDraft) => {
        const draft = storedDraft ?? (draftId ? null : newDraft)
        if (draft?.intent === 'submit') {
          return <PendingReportView draft={draft} />
        }
        return draft?.intent === 'save' ? (
          <DraftEditor
            title={title}
            draft={draft}
            isStored={Boolean(storedDraft)}
            savesAtOnce={!storedDraft && Boolean(content)}
            followsDefaults={!storedDraft && !content}
          />
        ) : (
          <MissingDraftView title={title} />
        )
      }}
    </QueryGate>
  )
}
