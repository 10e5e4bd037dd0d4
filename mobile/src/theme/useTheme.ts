import { createContext, use } from 'react'

import { type ColorScheme, type Palette, PALETTES } from './tokens'

export const ColorSchemeContext = createContext<ColorScheme>('light')

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = use(ColorSchemeContext)
  return { scheme, colors: PALETTES[scheme] }
}
