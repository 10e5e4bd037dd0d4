import { useNavigation } from '@react-navigation/native'
import { Pressable, View } from 'react-native'

import { AppText } from '../../components/AppText'
import { Gradient } from '../../components/Gradient'
import { Icon } from '../../components/Icon'
import { useActiveEmergencies } from '../../hooks/emergencies/queries'
import { describeHeadline } from '../../services/emergencies/wording'
import { useIsNarrow } from '../../theme/fontScale'
import { describeLocation, EMERGENCY_ICONS } from './presentation'

/** A card that opens each active emergency, other than the one with `excludedId`. */
export function ActiveEmergencyList({ excludedId }: { excludedId?: string }) {
  const { navigate } = useNavigation()
  const { data: emergencies = [] } = useActiveEmergencies()
  const isNarrow = useIsNarrow()

  return emergencies
    .filter(({ id }) => id !== excludedId)
    .map((emergency) => (
      <Pressable
        key={emergency.id}
        role="button"
        onPress={() => navigate('Emergency', { emergencyId: emergency.id })}
        className="min-h-16 flex-row items-center gap-3 overflow-hidden rounded-card bg-alarm px-4 py-3 active:opacity-70"
      >
        <Gradient name={emergency.isDrill ? 'hero' : 'alarm'} />
        {!isNarrow && <Icon name={EMERGENCY_ICONS[emergency.type]} size={26} color="white" />}
        <View className="flex-1">
          <AppText variant="rowTitle" color="white">
            {describeHeadline(emergency)}
          </AppText>
          <AppText variant="secondary" color="white" numberOfLines={2}>
            {describeLocation(emergency)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="white" />
      </Pressable>
    ))
}
