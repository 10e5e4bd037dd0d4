import { View } from 'react-native'

import { Icon } from '../../components/Icon'

export type DayMarkerKind = 'event' | 'open' | 'serving'

/** Each kind has its own shape, so color is not the only signal. */
export function DayMarker({ kind }: { kind: DayMarkerKind }) {
  switch (kind) {
    case 'event':
      return <View className="h-1.5 w-1.5 rounded-full bg-link" />
    case 'open':
      return <View className="h-2 w-2 rounded-full border-2 border-warning bg-warning-fill" />
    case 'serving':
      return <Icon name="star" size={9} color="success" />
  }
}
