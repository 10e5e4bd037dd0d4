import { BlurView } from 'expo-blur'
import { clsx } from 'clsx'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '../../theme/useTheme'

/** The frosted fill of the app bar and the tab bar. */
export function BarBackground({ isTabBar }: { isTabBar?: boolean }) {
  const { scheme } = useTheme()
  return (
    <View className={clsx('absolute inset-0 overflow-hidden', isTabBar && 'rounded-t-sheet')}>
      <BlurView tint={scheme} intensity={40} style={StyleSheet.absoluteFill} />
      <View className={clsx('flex-1', isTabBar ? 'bg-card' : 'bg-bar')} />
    </View>
  )
}
