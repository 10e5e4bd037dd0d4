import { memo, useId } from 'react'
import { View } from 'react-native'
import Svg, { Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg'

import { useTheme } from '../../theme/useTheme'

const FAR_HILL = 'M0 600 C60 555 130 560 200 585 S330 640 390 580 V844 H0 Z'
const NEAR_HILL = 'M0 700 C90 660 170 650 250 680 S350 725 390 700 V844 H0 Z'

export const Backdrop = memo(function Backdrop() {
  const { colors, scheme } = useTheme()
  const id = useId().replace(/\W/g, '')
  const isDark = scheme === 'dark'
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={`sky${id}`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors['backdrop-top']} />
            <Stop offset="0.5" stopColor={colors['backdrop-middle']} />
            <Stop offset="1" stopColor={colors['backdrop-bottom']} />
          </LinearGradient>
          <RadialGradient id={`glow${id}`} cx="320" cy="150" r="260" gradientUnits="userSpaceOnUse">
            <Stop offset="0.15" stopColor={colors.glow} stopOpacity={isDark ? 0.55 : 1} />
            <Stop offset="1" stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="390" height="844" fill={`url(#sky${id})`} />
        <Rect width="390" height="844" fill={`url(#glow${id})`} />
        <Path d={FAR_HILL} fill={colors['hill-far']} opacity={isDark ? 0.3 : 0.55} />
        <Path d={NEAR_HILL} fill={colors['hill-near']} opacity={0.35} />
      </Svg>
    </View>
  )
})
