import { parse } from 'date-fns/parse'
import { useState } from 'react'

import { Button } from '../../src/components/Button'
import { Sheet } from '../../src/components/overlays/Sheet'
import type { DateTimePickerProps } from '../../src/device/DateTimePicker'
import { useTheme } from '../../src/theme/useTheme'
import { formatWallTime } from '../../src/utils/wallTime'

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' }

/** The browser's own date or time input, in a sheet. */
export function FakeDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onPick,
  onCancel,
}: DateTimePickerProps) {
  const { scheme } = useTheme()
  const pattern = PATTERNS[mode]
  const [text, setText] = useState(formatWallTime(value, pattern))

  function pickValue(): void {
    const picked = parse(text, pattern, value)
    if (mode === 'date') {
      picked.setHours(value.getHours(), value.getMinutes())
    }
    onPick(picked)
  }

  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label="Picker value"
        value={text}
        min={minimumDate && formatWallTime(minimumDate, pattern)}
        max={maximumDate && formatWallTime(maximumDate, pattern)}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: 12,
          borderRadius: 12,
          fontSize: 20,
          colorScheme: scheme,
          color: 'var(--default)',
          background: 'var(--neutral-fill)',
        }}
      />
      <Button label="Done" isDisabled={!text} onPress={pickValue} />
    </Sheet>
  )
}
