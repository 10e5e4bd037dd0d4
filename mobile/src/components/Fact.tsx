import { View } from 'react-native'

import { AppText } from './AppText'

/** A labelled, selectable value on a detail screen. */
export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View className="gap-0.5">
      <AppText variant="secondary">{label}</AppText>
      <AppText selectable>{value}</AppText>
    </View>
  )
}
