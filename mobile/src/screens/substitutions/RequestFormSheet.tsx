import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'

import type { ShiftRead, SubstitutionRequestCreate } from '../../api/generated/types.gen'
import { zSubstitutionRequestCreate } from '../../api/generated/zod.gen'
import { AppText } from '../../components/AppText'
import { confirmDiscardChanges } from '../../components/forms/confirmDiscardChanges'
import { SubmitButton } from '../../components/forms/SubmitButton'
import { TextField } from '../../components/forms/TextField'
import { Sheet } from '../../components/overlays/Sheet'
import { useCreateSubstitutionRequest } from '../../hooks/substitutions'
import { useAppForm, useNewRecordId } from '../../hooks/useAppForm'

interface RequestFormSheetProps {
  shift: ShiftRead
  onClose: () => void
}

/** Mount it for each request, so that each gets a new id. */
export function RequestFormSheet({ shift, onClose }: RequestFormSheetProps) {
  const { t } = useTranslation()
  const createRequest = useCreateSubstitutionRequest()
  const form = useAppForm(zSubstitutionRequestCreate, {
    id: useNewRecordId(),
    shiftId: shift.id,
    note: '',
  })
  const { isDirty } = useFormState({ control: form.control })

  async function sendRequest(body: SubstitutionRequestCreate): Promise<void> {
    await createRequest.submit({ body })
    onClose()
    AccessibilityInfo.announceForAccessibility(t('substitutions.sent'))
  }

  async function confirmClose(): Promise<void> {
    if (!isDirty || (await confirmDiscardChanges())) {
      onClose()
    }
  }

  return (
    <Sheet
      isVisible
      title={t('substitutions.ask')}
      subtitle={shift.roleName}
      onClose={confirmClose}
      footer={
        <SubmitButton
          form={form}
          label={t('substitutions.send')}
          onSubmit={sendRequest}
          requiresConnection
        />
      }
    >
      <AppText className="px-1">{t('substitutions.explanation')}</AppText>
      <TextField
        control={form.control}
        name="note"
        label={t('substitutions.note')}
        placeholder={t('substitutions.notePlaceholder')}
        hint={t('substitutions.noteHint')}
      />
    </Sheet>
  )
}
