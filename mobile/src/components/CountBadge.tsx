import { View } from 'react-native'

import { AppText } from './AppText'

const MAX_SHOWN_COUNT = 99

export function CountBadge({ count }: { count: number }) {
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-alarm px-1.5">
      <AppText variant="badge" color="white" maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  )
}
