import { vars } from 'nativewind'
import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { PALETTES, type Palette } from './tokens'
import { useTheme } from './useTheme'

function buildVariables(palette: Palette) {
  return vars(Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, hex])))
}

const VARIABLES = { light: buildVariables(PALETTES.light), dark: buildVariables(PALETTES.dark) }

/** Defines the variables behind color classes such as `bg-card`, for the app and each modal. */
export function ThemeScope({ children }: PropsWithChildren) {
  const { scheme } = useTheme()
  return (
    <View className="flex-1" style={VARIABLES[scheme]}>
      {children}
    </View>
  )
}
