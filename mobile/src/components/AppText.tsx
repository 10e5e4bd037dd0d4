import { clsx } from 'clsx'
import { use } from 'react'
import { Text, type TextProps } from 'react-native'

import { MaxFontScaleContext } from '../theme/fontScale'
import type { ColorName } from '../theme/tokens'
import { useTheme } from '../theme/useTheme'

const VARIANT_CLASSES = {
  screenTitle: 'font-bold text-[28px] leading-[34px] tracking-[-0.5px]',
  heroTitle: 'font-bold text-[24px] leading-[30px] tracking-[-0.3px]',
  title: 'font-bold text-[20px] leading-[26px] tracking-[-0.3px]',
  section: 'font-bold text-[17px] leading-[22px]',
  button: 'font-semibold text-[17px] leading-[22px]',
  rowTitle: 'font-semibold text-[16px] leading-[21px]',
  body: 'font-regular text-[16px] leading-[23px]',
  label: 'font-semibold text-[14px] leading-[19px]',
  secondary: 'font-regular text-[14px] leading-[19px]',
  overline: 'font-semibold text-[13px] leading-[18px] tracking-[0.5px] uppercase',
  badge: 'font-semibold text-[12px] leading-[16px]',
  caption: 'font-regular text-[12px] leading-[16px]',
}

export type TextVariant = keyof typeof VARIANT_CLASSES

// Titles start large, so they grow less, as the system's own do, and a long word fits on a line.
const MAX_TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  screenTitle: 1.4,
  heroTitle: 1.4,
  title: 1.7,
}

interface AppTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorName
}

export function AppText({ variant = 'body', color, className, style, ...props }: AppTextProps) {
  const { colors } = useTheme()
  const maxFontScale = use(MaxFontScaleContext)
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'secondary' : 'default'
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_TITLE_FONT_SCALES[variant] ?? maxFontScale, maxFontScale)}
      className={clsx('min-w-0', VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color ?? defaultColor] }, style]}
      {...props}
    />
  )
}
