import { type FieldValues, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../AppText'
import { IconButton } from '../IconButton'
import { Field, type FieldProps } from './Field'

interface StepperFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  minimum: number
  maximum: number
}

export function StepperField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  minimum,
  maximum,
}: StepperFieldProps<Values>) {
  const { t } = useTranslation()
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name })
  return (
    <Field label={label} hint={hint} error={error?.message} focusRef={ref}>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="remove"
          accessibilityLabel={t('forms.decrease', { label })}
          isDisabled={value <= minimum}
          onPress={() => onChange(value - 1)}
        />
        <AppText variant="title" aria-live="polite" className="min-w-10 text-center">
          {value}
        </AppText>
        <IconButton
          icon="add"
          accessibilityLabel={t('forms.increase', { label })}
          isDisabled={value >= maximum}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  )
}
