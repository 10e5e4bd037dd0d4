import { useIsFocused, useNavigation } from '@react-navigation/native'
import { clsx } from 'clsx'
import { StatusBar } from 'expo-status-bar'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { EmergencyRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Gradient } from '../../components/Gradient'
import { Icon } from '../../components/Icon'
import { IconButton } from '../../components/IconButton'
import { useElapsedSeconds } from '../../hooks/emergencies/useElapsedSeconds'
import { describeHeadline, describeStatus } from '../../services/emergencies/wording'
import { MAX_FIXED_FONT_SCALE } from '../../theme/fontScale'
import { joinDetails } from '../../utils/text'
import { formatDateTime, formatTime } from '../../utils/wallTime'
import { describeLocation, EMERGENCY_ICONS, formatDuration } from './presentation'

interface EmergencyHeaderProps {
  emergency: EmergencyRead
  /** Adds the location and the sender under the title. */
  showsDetails: boolean
}

export function EmergencyHeader({ emergency, showsDetails }: EmergencyHeaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const insets = useSafeAreaInsets()
  const elapsedSeconds = useElapsedSeconds(emergency.raisedAt)
  const { endedAt } = emergency
  const textProps = {
    color: endedAt ? 'success' : 'white',
    maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
  } as const

  return (
    <View
      className={clsx(
        'overflow-hidden rounded-b-sheet px-5',
        showsDetails ? 'pb-5' : 'pb-3',
        endedAt ? 'bg-success-fill' : 'bg-alarm',
      )}
      style={{ paddingTop: insets.top + 10 }}
    >
      {!endedAt && <Gradient name={emergency.isDrill ? 'hero' : 'alarm'} />}
      {!endedAt && isFocused && <StatusBar style="light" />}
      <View className="-ml-1.5 flex-row items-center gap-2 pb-1">
        <IconButton
          icon="chevron-back"
          variant={endedAt ? 'surface' : 'onDark'}
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
        />
        <AppText variant="overline" className="flex-1" {...textProps}>
          {endedAt
            ? t('emergencies.endedAt', { time: formatDateTime(endedAt) })
            : joinDetails(describeStatus(emergency), formatDuration(elapsedSeconds))}
        </AppText>
        <Icon
          name={endedAt ? 'checkmark-circle' : EMERGENCY_ICONS[emergency.type]}
          size={28}
          color={textProps.color}
        />
      </View>
      <AppText role="heading" variant="screenTitle" {...textProps}>
        {endedAt ? describeHeadline(emergency) : t(`emergencies.types.${emergency.type}`)}
      </AppText>
      {showsDetails && (
        <>
          {' '}
          <AppText variant="button" className="py-0.5" {...textProps}>
            {describeLocation(emergency)}
          </AppText>
          <AppText variant="secondary" {...textProps}>
            {t('emergencies.raisedBy', {
              name: emergency.raisedBy.name,
              time: formatTime(emergency.raisedAt),
            })}
          </AppText>
        </>
      )}
    </View>
  )
}
