import SystemPicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'

import { Button } from '../components/Button'
import { Sheet } from '../components/overlays/Sheet'
import { useTheme } from '../theme/useTheme'

/** Mounted while the user picks. Dates are wall times: see `utils/wallTime`. */
export interface DateTimePickerProps {
  title: string
  mode: 'date' | 'time'
  value: Date
  minimumDate?: Date
  maximumDate?: Date
  onPick: (value: Date) => void
  onCancel: () => void
}

function AndroidDialog({ title: _title, onPick, onCancel, ...props }: DateTimePickerProps) {
  // The library reopens its dialog whenever these props change identity.
  const [stableProps] = useState(() => ({
    ...props,
    onValueChange: (_event: unknown, value: Date) => onPick(value),
    onDismiss: onCancel,
  }))
  return <SystemPicker {...stableProps} />
}

function IosSheet({ title, value, onPick, onCancel, ...props }: DateTimePickerProps) {
  const { t } = useTranslation()
  const { scheme, colors } = useTheme()
  const [selection, setSelection] = useState(value)
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <View className="items-center">
        <SystemPicker
          {...props}
          value={selection}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={scheme}
          accentColor={colors.link}
          onValueChange={(_event, changedValue) => setSelection(changedValue)}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onPick(selection)} />
    </Sheet>
  )
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidDialog : IosSheet
