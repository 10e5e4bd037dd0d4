import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { type PropsWithChildren, type ReactNode, use, useEffect, useEffectEvent } from 'react'
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { confirmDiscardChanges } from '../forms/confirmDiscardChanges'
import { FormScrollView } from '../forms/FormScrollView'
import { SubmitButton } from '../forms/SubmitButton'
import { UnsavedInputContext } from './QueryGate'
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame'

interface FormScaffoldProps<Input extends FieldValues, Output> extends Omit<
  ScreenFrameProps,
  'footer'
> {
  form: UseFormReturn<Input, unknown, Output>
  submitLabel: string
  /** A rejection is shown above the button, and the typed values stay. */
  onSubmit: (values: Output) => Promise<unknown>
  /** For a form that stores each change on the phone: it works offline and needs no leave prompt. */
  isSavedLocally?: boolean
  /** Shown above the submit button. */
  footerNote?: ReactNode
}

/** A form with its button above the keyboard. Leaving with changes asks first. */
export function FormScaffold<Input extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  isSavedLocally,
  footerNote,
  children,
  ...frame
}: PropsWithChildren<FormScaffoldProps<Input, Output>>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isDirty, isSubmitting } = useFormState({ control: form.control })
  const hasUnsavedInput = isDirty && !isSavedLocally
  const reportUnsavedInput = useEffectEvent(use(UnsavedInputContext))

  useEffect(() => reportUnsavedInput(hasUnsavedInput), [hasUnsavedInput])

  usePreventRemove(hasUnsavedInput && !isSubmitting, async ({ data }) => {
    if (await confirmDiscardChanges()) {
      navigation.dispatch(data.action)
    }
  })

  return (
    <ScreenFrame
      offlineMessage={t('forms.offline')}
      {...frame}
      footer={
        <>
          {footerNote}
          <SubmitButton
            form={form}
            label={submitLabel}
            onSubmit={onSubmit}
            requiresConnection={!isSavedLocally}
          />
        </>
      }
    >
      <FormScrollView>{children}</FormScrollView>
    </ScreenFrame>
  )
}
