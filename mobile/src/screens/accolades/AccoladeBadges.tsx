import { View } from 'react-native'

import type { HeldAccoladeRead } from '../../api/generated/types.gen'
import { Badge } from '../../components/Badge'
import { describeHeldAccolade, STATUS_STYLES } from './wording'

export function AccoladeBadges({ accolades }: { accolades: HeldAccoladeRead[] }) {
  if (accolades.length === 0) {
    return null
  }
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {accolades.map((accolade) => (
        <Badge
          key={accolade.accoladeId}
          label={describeHeldAccolade(accolade)}
          {...STATUS_STYLES[accolade.status]}
        />
      ))}
    </View>
  )
}
