import Ionicons from '@expo/vector-icons/Ionicons'

import type { ColorName } from '../theme/tokens'
import { useTheme } from '../theme/useTheme'

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 20, color = 'default' }: IconProps) {
  const { colors } = useTheme()
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
}
