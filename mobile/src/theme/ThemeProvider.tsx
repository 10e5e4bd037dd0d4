import { StatusBar } from 'expo-status-bar'
import { colorScheme as systemAppearance } from 'nativewind'
import { type PropsWithChildren, useEffect } from 'react'
import { useColorScheme } from 'react-native'

import { useAppearanceStore } from '../stores/appearanceStore'
import { ThemeScope } from './ThemeScope'
import { ColorSchemeContext } from './useTheme'

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useAppearanceStore((state) => state.appearance)
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const scheme = appearance === 'system' ? systemScheme : appearance

  // Makes the keyboard and the native pickers follow the choice too.
  useEffect(() => systemAppearance.set(appearance), [appearance])

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </ColorSchemeContext>
  )
}
