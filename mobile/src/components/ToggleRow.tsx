import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Icon } from './Icon'
import { ListRow } from './ListRow'

interface ToggleRowProps {
  title: string
  subtitle?: string
  leading?: ReactNode
  value: boolean
  onChange: (value: boolean) => void
  isDisabled?: boolean
}

/** The whole row is the switch, and a check mark shows its state without relying on color. */
export function ToggleRow({ value, onChange, isDisabled, ...row }: ToggleRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={clsx('active:opacity-60', isDisabled && 'opacity-50')}
    >
      <ListRow
        {...row}
        trailing={
          <View
            className={clsx(
              'h-8 w-[52px] justify-center rounded-full px-1',
              value ? 'items-end bg-primary-start' : 'items-start bg-outline',
            )}
          >
            <View className="h-6 w-6 items-center justify-center rounded-full bg-white">
              {value && <Icon name="checkmark" size={16} color="primary" />}
            </View>
          </View>
        }
      />
    </Pressable>
  )
}
