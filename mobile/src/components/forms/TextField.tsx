import { clsx } from 'clsx'
import { type FieldValues, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { AppText } from '../AppText'
import { Field, type FieldProps } from './Field'
import { InputBox, type InputBoxProps } from './InputBox'

interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Omit<InputBoxProps, 'value' | 'onChangeText'> {
  /** Shows a character count. Longer text is refused by validation, never cut off. */
  characterLimit?: number
}

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  characterLimit,
  className,
  ...input
}: TextFieldProps<Values>) {
  const { t } = useTranslation()
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })
  const text: string = value ?? ''
  return (
    <Field label={label} hint={hint} error={error?.message} focusRef={ref}>
      <InputBox
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        className={clsx(input.multiline && 'max-h-[220px] min-h-[120px]', className)}
        {...input}
      />
      {characterLimit !== undefined && (
        <AppText
          variant="caption"
          color={text.length > characterLimit ? 'danger' : 'secondary'}
          className="text-right"
        >
          {t('forms.characterCount', { length: text.length, limit: characterLimit })}
        </AppText>
      )}
    </Field>
  )
}
