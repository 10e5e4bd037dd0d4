import { useRef } from 'react'
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form'

import { describeError } from '../../utils/toasts'
import { Button } from '../Button'
import { Notice } from '../Notice'

interface SubmitButtonProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>
  label: string
  onSubmit: (values: Output) => Promise<unknown>
  requiresConnection?: boolean
}

/** Validates and submits `form` once at a time, and shows a failure above itself. */
export function SubmitButton<Input extends FieldValues, Output>({
  form,
  label,
  onSubmit,
  requiresConnection,
}: SubmitButtonProps<Input, Output>) {
  const { errors, isSubmitting } = useFormState({ control: form.control })
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false)

  async function submitForm(): Promise<void> {
    if (isRunningRef.current) {
      return
    }
    isRunningRef.current = true
    try {
      await form.handleSubmit(onSubmit)()
    } catch (error) {
      form.setError('root', { message: describeError(error) })
    } finally {
      isRunningRef.current = false
    }
  }

  return (
    <>
      {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
      <Button
        label={label}
        isBusy={isSubmitting}
        requiresConnection={requiresConnection}
        onPress={submitForm}
      />
    </>
  )
}
