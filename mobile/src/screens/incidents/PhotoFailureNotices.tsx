import { useTranslation } from 'react-i18next'

import { Button, ButtonRow } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { useDraftFailures } from '../../hooks/incidents/drafts'
import { useDraftActions } from '../../hooks/incidents/useDraftActions'
import type { Draft } from '../../services/incidents/draft'
import { showErrorToast } from '../../utils/toasts'

/** Names each photo that keeps the report from being filed, and what the author can do about it. */
export function PhotoFailureNotices({ draft }: { draft: Draft }) {
  const { t } = useTranslation()
  const { failedPhotoIds } = useDraftFailures()(draft.id)
  const { retryDraft, confirmPhotoRemoval } = useDraftActions(draft)

  return draft.photos.map(({ id, isLocal, isUploaded }, index) => {
    const number = index + 1
    if (!isLocal && !isUploaded) {
      return <Notice key={id} tone="warning" message={t('incidents.photoElsewhere', { number })} />
    }
    return (
      failedPhotoIds.includes(id) && (
        <Notice key={id} tone="danger" message={t('incidents.photoFailedMessage', { number })}>
          <ButtonRow>
            <Button
              isCompact
              variant="secondary"
              icon="refresh"
              label={t('common.retry')}
              className="grow"
              onPress={() => retryDraft().catch(showErrorToast)}
            />
            <Button
              isCompact
              variant="secondary"
              label={t('common.remove')}
              className="grow"
              onPress={() => confirmPhotoRemoval(id).catch(showErrorToast)}
            />
          </ButtonRow>
        </Notice>
      )
    )
  })
}
