import { View } from 'react-native'

import { formatWallTime } from '../utils/wallTime'
import { AppText } from './AppText'

export function DateTile({ date }: { date: string }) {
  return (
    <View className="min-h-[52px] min-w-[52px] items-center justify-center rounded-input bg-info-fill p-1">
      <AppText variant="title" color="info" maxFontSizeMultiplier={1.3}>
        {formatWallTime(date, 'd')}
      </AppText>
      <AppText variant="badge" color="info" maxFontSizeMultiplier={1.3} className="-mt-1 uppercase">
        {formatWallTime(date, 'MMM')}
      </AppText>
    </View>
  )
}
