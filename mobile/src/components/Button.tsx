import { clsx } from 'clsx'
import type { PropsWithChildren } from 'react'
import { ActivityIndicator, Pressable, View } from 'react-native'

import { useIsOnline } from '../stores/connectivityStore'
import { useIsNarrow } from '../theme/fontScale'
import type { ColorName } from '../theme/tokens'
import { useTheme } from '../theme/useTheme'
import { AppText } from './AppText'
import { Gradient } from './Gradient'
import { Icon, type IconName } from './Icon'

const VARIANTS = {
  primary: { className: 'bg-primary', label: 'white', icon: 'white' },
  secondary: { className: 'border border-divider bg-card', label: 'default', icon: 'link' },
  tinted: { className: 'bg-info-fill', label: 'info', icon: 'info' },
  danger: { className: 'bg-danger-fill', label: 'danger', icon: 'danger' },
  onHero: { className: 'bg-white', label: 'primary-end', icon: 'primary-end' },
  link: { className: '', label: 'link', icon: 'link' },
} satisfies Record<string, { className: string; label: ColorName; icon: ColorName }>

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  /** Left out with large text, where the label needs the whole width. */
  icon?: IconName
  /** 48 high instead of 56, for use inside a row or a card. */
  isCompact?: boolean
  /** Shows progress and ignores further presses. */
  isBusy?: boolean
  isDisabled?: boolean
  /** Disables the button while the app is offline. */
  requiresConnection?: boolean
  accessibilityLabel?: string
  className?: string
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  ...props
}: ButtonProps) {
  const { colors } = useTheme()
  const isOnline = useIsOnline()
  const isNarrow = useIsNarrow()
  const look = VARIANTS[variant]
  const isDisabled = props.isDisabled || (props.requiresConnection && !isOnline)
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => props.onPress()}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 overflow-hidden py-2 active:opacity-70',
        isCompact ? 'min-h-12 rounded-input px-4' : 'min-h-14 rounded-button px-3',
        look.className,
        isDisabled && 'opacity-50',
        props.className,
      )}
    >
      {variant === 'primary' && <Gradient name="primary" />}
      {isBusy && <ActivityIndicator aria-hidden color={colors[look.icon]} />}
      {!isBusy && !isNarrow && icon && <Icon name={icon} color={look.icon} />}
      <AppText
        variant={isCompact ? 'rowTitle' : 'button'}
        color={look.label}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  )
}

/** Buttons side by side, or stacked where they do not fit. Give each the class `grow`. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2.5">{children}</View>
}
