import { clsx } from 'clsx'
import { ActivityIndicator, Pressable, View } from 'react-native'

import { useIsOnline } from '../stores/connectivityStore'
import type { ColorName } from '../theme/tokens'
import { useTheme } from '../theme/useTheme'
import { CountBadge } from './CountBadge'
import { Icon, type IconName } from './Icon'

const VARIANTS = {
  surface: { className: 'border border-divider bg-card', color: 'default' },
  primary: { className: 'bg-primary', color: 'white' },
  plain: { className: '', color: 'link' },
  onDark: { className: 'bg-white-faint', color: 'white' },
} satisfies Record<string, { className: string; color: ColorName }>

interface IconButtonProps {
  icon: IconName
  accessibilityLabel: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  /** Mention the count in `accessibilityLabel` too. */
  badgeCount?: number
  isBusy?: boolean
  isDisabled?: boolean
  requiresConnection?: boolean
}

export function IconButton({
  icon,
  variant = 'surface',
  badgeCount,
  isBusy,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme()
  const isOnline = useIsOnline()
  const { className, color } = VARIANTS[variant]
  const isDisabled = props.isDisabled || (props.requiresConnection && !isOnline)
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel}
      disabled={isDisabled || isBusy}
      onPress={() => props.onPress()}
      className={clsx('h-12 w-12 p-0.5 active:opacity-70', isDisabled && 'opacity-40')}
    >
      <View className={clsx('flex-1 items-center justify-center rounded-full', className)}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon name={icon} size={22} color={color} />
        )}
      </View>
      {Boolean(badgeCount) && (
        <View className="absolute right-0 top-0">
          <CountBadge count={badgeCount ?? 0} />
        </View>
      )}
    </Pressable>
  )
}
