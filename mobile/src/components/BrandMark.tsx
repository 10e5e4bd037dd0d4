import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { useTheme } from '../theme/useTheme'
import { Gradient } from './Gradient'

const SHIELD_RIGHT_HALF = 'M50 14 L80 25 V48 C80 67 67 80 50 87'

export function BrandMark() {
  const { colors } = useTheme()
  return (
    <View aria-hidden className="h-[84px] w-[84px] self-center overflow-hidden rounded-sheet">
      <Gradient name="primary" />
      <View className="flex-1 p-3">
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={`${SHIELD_RIGHT_HALF} C33 80 20 67 20 48 V25 Z`}
            fill="none"
            stroke={colors.white}
            strokeWidth={5}
            strokeLinejoin="round"
          />
          <Path d={`${SHIELD_RIGHT_HALF} Z`} fill={colors.white} />
        </Svg>
      </View>
    </View>
  )
}
