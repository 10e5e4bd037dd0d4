import { View } from 'react-native'

import type { Tone } from '../theme/tokens'
import { useTheme } from '../theme/useTheme'
import { Icon, type IconName } from './Icon'

export function IconTile({ icon, tone = 'info' }: { icon: IconName; tone?: Tone }) {
  const { colors } = useTheme()
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-badge"
      style={{ backgroundColor: colors[`${tone}-fill`] }}
    >
      <Icon name={icon} color={tone} />
    </View>
  )
}
