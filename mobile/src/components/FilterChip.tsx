import { useState } from 'react'

import { Chip } from './Chip'
import { type Option, OptionSheet } from './overlays/OptionSheet'

interface FilterChipProps<Value> {
  title: string
  /** Shown when nothing is filtered, such as "All campuses". */
  allLabel: string
  options: Option<Value>[]
  value: Value | undefined
  onChange: (value: Value | undefined) => void
}

export function FilterChip<Value extends string | number>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false)
  const label = options.find((option) => option.value === value)?.label ?? allLabel
  return (
    <>
      <Chip
        role="button"
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | undefined>
        isVisible={isOpen}
        title={title}
        options={[{ value: undefined, label: allLabel }, ...options]}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
