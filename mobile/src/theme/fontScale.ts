import { createContext } from 'react'
import { useWindowDimensions } from 'react-native'

export const MAX_FONT_SCALE = 2

/** The limit for text that does not scroll away, which would otherwise crowd out the content. */
export const MAX_FIXED_FONT_SCALE = 1.4

/** The limit of every `AppText` inside the provider. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE)

// Both are widths in dp divided by the font scale.
const MIN_ROW_WIDTH = 270
const MIN_BAR_WIDTH = 300

/** True when content that needs `minWidth` dp at the default font scale must stack to fit. */
export function useIsNarrow(minWidth = MIN_ROW_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < minWidth
}

/** The `maxFontSizeMultiplier` at which a word still fits between the controls of a bar. */
export function useMaxBarFontScale(): number {
  const { width } = useWindowDimensions()
  return Math.min(Math.max(width / MIN_BAR_WIDTH, 1), MAX_FIXED_FONT_SCALE)
}
