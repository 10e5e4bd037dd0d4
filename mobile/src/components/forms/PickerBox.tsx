import { clsx } from 'clsx'
import { Keyboard, Pressable } from 'react-native'

import { AppText } from '../AppText'
import { Icon, type IconName } from '../Icon'
import { getBoxClasses } from './InputBox'

interface PickerBoxProps {
  label: string
  text: string | undefined
  placeholder: string
  icon: IconName
  isInvalid: boolean
  onPress: () => void
  className?: string
}

/** Looks like an input, and opens a picker. */
export function PickerBox({
  label,
  text,
  placeholder,
  icon,
  isInvalid,
  onPress,
  className,
}: PickerBoxProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={() => {
        Keyboard.dismiss()
        onPress()
      }}
      className={clsx(getBoxClasses(isInvalid), 'gap-2 px-3.5 py-2 active:opacity-70', className)}
    >
      <AppText color={text ? 'default' : 'secondary'} className="shrink grow">
        {text ?? placeholder}
      </AppText>
      <Icon name={icon} size={18} color="secondary" />
    </Pressable>
  )
}
