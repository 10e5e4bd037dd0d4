import { type FieldValues, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '../Chip'
import type { IconName } from '../Icon'
import { Field, type FieldProps } from './Field'

type ChoiceValue = string | number | null

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: { value: ChoiceValue; label: string; icon?: IconName }[]
  /** The field's value is then an array. */
  isMultiple?: boolean
}

/** A few options, all in view as chips. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  isMultiple,
}: ChoiceFieldProps<Values>) {
  const { t } = useTranslation()
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name })
  const selectedValues: ChoiceValue[] = isMultiple ? (value ?? []) : [value]
  const isChoiceMissing = !isMultiple && !options.some((option) => option.value === value)
  const errorMessage = error && isChoiceMissing ? t('forms.chooseOne') : error?.message

  function chooseValue(chosenValue: ChoiceValue): void {
    if (!isMultiple) {
      onChange(chosenValue)
    } else if (selectedValues.includes(chosenValue)) {
      onChange(selectedValues.filter((selectedValue) => selectedValue !== chosenValue))
    } else {
      onChange([...selectedValues, chosenValue])
    }
  }

  return (
    <Field label={label} hint={hint} error={errorMessage} focusRef={ref}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        className="-my-1 flex-row flex-wrap gap-x-2"
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => chooseValue(option.value)}
          />
        ))}
      </View>
    </Field>
  )
}
