import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'

import type { ColorName } from '../theme/tokens'
import { useTheme } from '../theme/useTheme'

const GRADIENTS = {
  primary: ['primary-start', 'primary-end'],
  hero: ['primary', 'hero-end'],
  alarm: ['alarm', 'alarm-end'],
} satisfies Record<string, [ColorName, ColorName]>

/** Fills its parent, which clips it with `overflow-hidden`. */
export function Gradient({ name }: { name: keyof typeof GRADIENTS }) {
  const { colors } = useTheme()
  const [start, end] = GRADIENTS[name]
  return (
    <LinearGradient
      colors={[colors[start], colors[end]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  )
}
