import { useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { type Option, OptionSheet } from '../overlays/OptionSheet'
import { Field, type FieldProps } from './Field'
import { PickerBox } from './PickerBox'

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** An option whose value is null, such as "Nobody", makes the field optional. */
  options: Option<string | number | null>[]
}

/** One of many options, chosen in a sheet. For a few options, use `ChoiceField`. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: SelectFieldProps<Values>) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const {
    field: { ref, value = null, onChange },
    fieldState: { error },
  } = useController({ control, name })
  return (
    <Field label={label} hint={hint} error={error?.message} focusRef={ref}>
      <PickerBox
        label={label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={t('forms.choose')}
        icon="chevron-down"
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  )
}
