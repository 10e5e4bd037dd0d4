import { clsx } from 'clsx'
import type { PropsWithChildren } from 'react'
import { Pressable, ScrollView, View } from 'react-native'

import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

interface ChipProps {
  label: string
  isSelected: boolean
  onPress: () => void
  /** A `button` chip opens a list of options, and shows an arrow. */
  role?: 'checkbox' | 'radio' | 'button'
  icon?: IconName
  accessibilityLabel?: string
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  accessibilityLabel,
}: ChipProps) {
  const color = isSelected ? 'white' : 'default'
  const leadingIcon = isSelected && role !== 'button' ? 'checkmark' : icon
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="max-w-full py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-10 min-w-12 flex-row items-center justify-center gap-1.5 rounded-card border px-3.5 py-1.5',
          isSelected ? 'border-primary bg-primary' : 'border-control-edge bg-card',
        )}
      >
        {leadingIcon && <Icon name={leadingIcon} size={16} isInline color={color} />}
        <AppText variant="label" color={color} className="shrink">
          {label}
        </AppText>
        {role === 'button' && <Icon name="chevron-down" size={14} isInline color={color} />}
      </View>
    </Pressable>
  )
}

/** A line of chips that scrolls sideways, from edge to edge of the screen. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  )
}
