import { type ReactNode, useState } from 'react'

import { type Option, OptionSheet } from '../../components/overlays/OptionSheet'

interface OptionPickerProps<Value> {
  title: string
  options: Option<Value>[]
  value: Value | undefined
  onSelect: (value: Value) => void
  /** Renders the control that opens the sheet. */
  children: (openSheet: () => void) => ReactNode
}

export function OptionPicker<Value>({ onSelect, children, ...sheet }: OptionPickerProps<Value>) {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      {children(() => setIsOpen(true))}
      <OptionSheet<Value | undefined>
        {...sheet}
        isVisible={isOpen}
        onSelect={(value) => value !== undefined && onSelect(value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
