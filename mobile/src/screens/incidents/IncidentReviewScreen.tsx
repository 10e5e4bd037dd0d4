import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { useDraft } from '../../hooks/incidents/drafts'
import { useFormDefaults } from '../../hooks/incidents/formDefaults'
import { useDraftActions } from '../../hooks/incidents/useDraftActions'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import type { Draft } from '../../services/incidents/draft'
import { showErrorToast } from '../../utils/toasts'
import { AudienceNotice } from './AudienceNotice'
import { DraftPreview } from './DraftPreview'
import { MissingDraftView } from './MissingDraftView'
import { PhotoFailureNotices } from './PhotoFailureNotices'

/** Submitting returns to the form's screen, which then shows the report instead of the form. */
export function IncidentReviewScreen({ route }: ScreenProps<'IncidentReview'>) {
  const { t } = useTranslation()
  const { draftId } = route.params

  return (
    <QueryGate title={t('incidents.review')} query={useDraft(draftId)}>
      {(draft) =>
        draft ? <DraftReview draft={draft} /> : <MissingDraftView title={t('incidents.review')} />
      }
    </QueryGate>
  )
}

function DraftReview({ draft }: { draft: Draft }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const membership = useMembership()
  const { data: defaults } = useFormDefaults()
  const { submitDraft } = useDraftActions(draft)
  const [isSubmitting, setIsSubmitting] = useState(false)

  async function submitReport(): Promise<void> {
    setIsSubmitting(true)
    try {
      await submitDraft()
      if (navigation.isFocused()) {
        navigation.goBack()
      }
    } catch (error) {
      showErrorToast(error)
      setIsSubmitting(false)
    }
  }

  return (
    <ScrollScaffold
      title={t('incidents.review')}
      offlineMessage={t('incidents.reviewOffline')}
      footer={
        <>
          <Button label={t('incidents.submit')} isBusy={isSubmitting} onPress={submitReport} />
          {/* Last, where the form's button is, so that a double tap on that submits nothing. */}
          <Button
            variant="secondary"
            label={t('forms.keepEditing')}
            isDisabled={isSubmitting}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <AppText className="px-1">{t('incidents.reviewIntro')}</AppText>
      <AudienceNotice author={membership} audience={defaults?.audience} />
      <PhotoFailureNotices draft={draft} />
      <DraftPreview draft={draft} />
    </ScrollScaffold>
  )
}
