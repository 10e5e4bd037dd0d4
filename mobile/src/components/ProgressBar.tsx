import { View } from 'react-native'

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number
  accessibilityLabel: string
}

export function ProgressBar({ fraction, accessibilityLabel }: ProgressBarProps) {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100)
  return (
    <View
      role="progressbar"
      accessible
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-neutral-fill"
    >
      <View className="h-full rounded-full bg-link" style={{ width: `${percent}%` }} />
    </View>
  )
}
