import { useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useDeviceServices } from '../../device/DeviceServices'
import {
  formatDay,
  formatTime,
  getChurchNow,
  toRequestDate,
  toRequestTime,
  toWallTime,
} from '../../utils/wallTime'
import { IconButton } from '../IconButton'
import { Field, type FieldProps } from './Field'
import { PickerBox } from './PickerBox'

interface DateTimeFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The value is `2027-01-17` for `date`, and `2027-01-17T09:00:00` for the others. */
  mode: 'date' | 'time' | 'dateTime'
  minimumDate?: Date
  maximumDate?: Date
  /** Offers a button that sets the value to null. */
  isClearable?: boolean
}

/** Picks a date or a time on the church's clock. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  mode,
  isClearable,
  ...limits
}: DateTimeFieldProps<Values>) {
  const { t } = useTranslation()
  const { DateTimePicker } = useDeviceServices()
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null)
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name })

  function applyPickedValue(picked: Date): void {
    setOpenPicker(null)
    onChange(mode === 'date' ? toRequestDate(picked) : toRequestTime(picked))
  }

  return (
    <Field label={label} hint={hint} error={error?.message} focusRef={ref}>
      <View className="flex-row flex-wrap items-center gap-2">
        {mode !== 'time' && (
          <PickerBox
            label={mode === 'date' ? label : t('forms.dateOf', { label })}
            text={value ? formatDay(value) : undefined}
            placeholder={t('forms.chooseDate')}
            icon="calendar-outline"
            isInvalid={Boolean(error)}
            onPress={() => setOpenPicker('date')}
            className="max-w-full grow"
          />
        )}
        {(mode === 'time' || (mode === 'dateTime' && Boolean(value))) && (
          <PickerBox
            label={mode === 'time' ? label : t('forms.timeOf', { label })}
            text={value ? formatTime(value) : undefined}
            placeholder={t('forms.chooseTime')}
            icon="time-outline"
            isInvalid={Boolean(error)}
            onPress={() => setOpenPicker('time')}
            className="max-w-full grow"
          />
        )}
        {isClearable && Boolean(value) && (
          <IconButton
            icon="close"
            accessibilityLabel={t('forms.clear', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {openPicker && (
        <DateTimePicker
          title={label}
          mode={openPicker}
          value={value ? toWallTime(value) : (limits.minimumDate ?? getChurchNow())}
          {...(openPicker === 'date' && limits)}
          onPick={applyPickedValue}
          onCancel={() => setOpenPicker(null)}
        />
      )}
    </Field>
  )
}
