import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import type { Tone } from '../theme/tokens'
import { useTheme } from '../theme/useTheme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement'

const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
}

interface NoticeProps extends PropsWithChildren {
  message: string
  tone?: Tone
  icon?: IconName
}

/** A message on a tinted fill. `children`, such as a Retry button, show under it. */
export function Notice({ message, tone = 'info', icon, children }: NoticeProps) {
  const { colors } = useTheme()
  useVoiceOverAnnouncement(tone === 'danger' ? message : undefined)
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className="gap-2.5 rounded-input p-3"
      style={{ backgroundColor: colors[`${tone}-fill`] }}
    >
      <View className="flex-row gap-2">
        <Icon name={icon ?? TONE_ICONS[tone]} color={tone} isInline />
        <AppText variant="secondary" color={tone} className="flex-1">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  )
}
