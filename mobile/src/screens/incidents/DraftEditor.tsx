import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { Card } from '../../components/Card'
import { IconButton } from '../../components/IconButton'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import type { PhotoSource } from '../../device/photoPicker'
import { useIsDraftLinked } from '../../hooks/incidents/drafts'
import { useDraftActions } from '../../hooks/incidents/useDraftActions'
import { type DraftFormOptions, useDraftForm } from '../../hooks/incidents/useDraftForm'
import { useMembership } from '../../hooks/useMembership'
import type { Draft } from '../../services/incidents/draft'
import { requestConfirmation } from '../../stores/confirmationStore'
import { showErrorToast, showSuccessToast } from '../../utils/toasts'
import { SubjectLinkSection } from '../watchlist/SubjectLinkSection'
import { DraftFieldCards } from './DraftFieldCards'
import { DraftPhotosField } from './DraftPhotosField'
import { SaveStatus } from './SaveStatus'

interface DraftEditorProps extends DraftFormOptions {
  title: string
  draft: Draft
  isStored: boolean
}

export function DraftEditor({ title, draft, isStored, ...options }: DraftEditorProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { form, shifts, saveForm, hasSaveFailed } = useDraftForm(draft, options)
  const { deleteDraft, pickPhotos, syncDraft } = useDraftActions(draft)
  const { isLeader } = useMembership()
  const isLinked = useIsDraftLinked(draft)
  const [photoTask, setPhotoTask] = useState<Promise<void> | null>(null)

  function addPhotos(source: PhotoSource): void {
    // Stored first, because Android may kill the app while the picker is open.
    const task = saveForm().then(() => pickPhotos(source))
    setPhotoTask(task.catch(showErrorToast).finally(() => setPhotoTask(null)))
  }

  async function openReview(): Promise<void> {
    await photoTask
    await saveForm()
    if (navigation.isFocused()) {
      Keyboard.dismiss()
      navigation.navigate('IncidentReview', { draftId: draft.id })
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('incidents.deleteTitle'),
      message: t('incidents.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await deleteDraft()
      navigation.goBack()
      showSuccessToast(t('incidents.deleted'))
    }
  }

  return (
    <FormScaffold
      title={title}
      form={form}
      // After a failed save the form holds the only copy, so leaving asks first.
      isSavedLocally={!hasSaveFailed}
      offlineMessage={t('incidents.formOffline')}
      submitLabel={t('incidents.review')}
      onSubmit={openReview}
      footerNote={<SaveStatus draft={draft} isStored={isStored} hasSaveFailed={hasSaveFailed} />}
      actions={
        isStored && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('incidents.deleteDraft')}
            onPress={() => confirmDeletion().catch(showErrorToast)}
          />
        )
      }
    >
      <DraftFieldCards control={form.control} shifts={shifts} campusId={draft.fields.campusId} />
      <Card>
        <DraftPhotosField draft={draft} isAdding={photoTask !== null} onAdd={addPhotos} />
      </Card>
      {isLeader && (
        <SubjectLinkSection
          incidentId={draft.serverId}
          isLinked={isLinked}
          prepare={() => saveForm().then(syncDraft)}
        />
      )}
    </FormScaffold>
  )
}
