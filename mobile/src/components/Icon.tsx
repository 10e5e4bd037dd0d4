import Ionicons from '@expo/vector-icons/Ionicons'

import { MAX_FIXED_FONT_SCALE } from '../theme/fontScale'
import type { ColorName } from '../theme/tokens'
import { useTheme } from '../theme/useTheme'

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
  /** Grows with the font scale, for an icon in a line of text. */
  isInline?: boolean
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 20, color = 'default', isInline = false }: IconProps) {
  const { colors } = useTheme()
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
    />
  )
}
