import { useTranslation } from 'react-i18next'

import { CodedError } from '../../api/errors'
import { Button } from '../../components/Button'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { Notice } from '../../components/Notice'
import { useDraftFailures } from '../../hooks/incidents/drafts'
import { useDraftActions } from '../../hooks/incidents/useDraftActions'
import type { Draft } from '../../services/incidents/draft'
import { describeError, showErrorToast } from '../../utils/toasts'
import { DraftPreview } from './DraftPreview'
import { getUnsentBadge } from './labels'
import { PhotoFailureNotices } from './PhotoFailureNotices'

/** A whole screen: a submitted report that the server does not have yet. */
export function PendingReportView({ draft }: { draft: Draft }) {
  const { t } = useTranslation()
  const { refusalCode, needsAction } = useDraftFailures()(draft.id)
  const { reopenDraft, retryDraft } = useDraftActions(draft)

  return (
    <ScrollScaffold title={t('incidents.report')} offlineMessage={t('incidents.reviewOffline')}>
      {refusalCode && (
        <Notice
          tone="danger"
          message={t('incidents.refusedMessage', {
            reason: describeError(new CodedError(refusalCode)),
          })}
        >
          <Button
            isCompact
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => retryDraft().catch(showErrorToast)}
          />
          <Button
            isCompact
            variant="secondary"
            icon="create-outline"
            label={t('incidents.editReport')}
            onPress={() => reopenDraft().catch(showErrorToast)}
          />
        </Notice>
      )}
      {!needsAction && <Notice icon="time" message={t('incidents.pendingMessage')} />}
      <PhotoFailureNotices draft={draft} />
      <DraftPreview draft={draft} status={getUnsentBadge(needsAction)} />
    </ScrollScaffold>
  )
}
