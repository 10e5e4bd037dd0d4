import { clsx } from 'clsx'
import { type ReactNode, type Ref, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'

import { MAX_FONT_SCALE } from '../../theme/fontScale'
import { useTheme } from '../../theme/useTheme'
import { Icon, type IconName } from '../Icon'

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>
  icon?: IconName
  action?: ReactNode
  isInvalid?: boolean
  /** Large, spaced characters, for a code that is copied by eye. */
  isCode?: boolean
}

export function getBoxClasses(isInvalid: boolean, isFocused = false): string {
  const borderColor = isFocused ? 'border-link' : 'border-control-edge'
  return clsx(
    'min-h-[52px] flex-row items-center rounded-input border-2 bg-surface',
    isInvalid ? 'border-danger' : borderColor,
  )
}

/** A text input without a label. In a form, use `TextField`. */
export function InputBox({
  icon,
  action,
  isInvalid = false,
  isCode,
  className,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps) {
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View className={getBoxClasses(isInvalid, isFocused)}>
      {icon && (
        <View className="-mr-1.5 pl-3.5">
          <Icon name={icon} color="secondary" />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={isCode ? 1.3 : MAX_FONT_SCALE}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={clsx(
          'min-w-0 flex-1 px-3.5 py-3 text-default outline-none',
          isCode ? 'font-semibold text-[24px] tracking-[4px]' : 'font-regular text-[16px]',
          className,
        )}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...props}
      />
      {action}
    </View>
  )
}
