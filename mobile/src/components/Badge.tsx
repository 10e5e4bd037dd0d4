import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import type { Tone } from '../theme/tokens'
import { useTheme } from '../theme/useTheme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

export interface BadgeProps {
  label: string
  tone?: Tone
  icon?: IconName
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme()
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-badge px-2.5 py-1"
      style={{ backgroundColor: colors[`${tone}-fill`] }}
    >
      {icon && <Icon name={icon} size={13} isInline color={tone} />}
      <AppText variant="badge" color={tone} className="shrink">
        {label}
      </AppText>
    </View>
  )
}

/** Badges under a row's text, on as many lines as they need. */
export function BadgeRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap items-center gap-1.5 pt-1">{children}</View>
}
