import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Pressable, View } from 'react-native'

import type { CurrentDutyRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { AvatarStack } from '../../components/Avatar'
import { Button } from '../../components/Button'
import { Gradient } from '../../components/Gradient'
import { Icon } from '../../components/Icon'
import { DUTY_CLOCK_INTERVAL_MS, useCreateCheckIn } from '../../hooks/duty'
import { useNow } from '../../hooks/useNow'
import { useIsNarrow } from '../../theme/fontScale'
import { joinDetails } from '../../utils/text'
import { formatRelativeDate, formatTime, formatTimeRange } from '../../utils/wallTime'

export function DutyCard({ duty }: { duty: CurrentDutyRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const isNarrow = useIsNarrow()
  const createCheckIn = useCreateCheckIn()
  const now = useNow(DUTY_CLOCK_INTERVAL_MS)

  function describeStatus(): string {
    if (duty.checkedInAt) {
      return t('duty.onDutySince', { time: formatTime(duty.checkedInAt) })
    }
    const minuteCount = Math.ceil((Date.parse(duty.startsAt) - now) / 60_000)
    return minuteCount > 0
      ? t('duty.startsIn', { day: formatRelativeDate(duty.startsAt), count: minuteCount })
      : t('duty.underWay')
  }

  async function checkIn(): Promise<void> {
    if (await createCheckIn.perform({ path: { assignment_id: duty.assignmentId } })) {
      AccessibilityInfo.announceForAccessibility(t('duty.checkedIn'))
    }
  }

  return (
    <View className="overflow-hidden rounded-card bg-primary px-4 pb-4 pt-2">
      <Gradient name="hero" />
      <View className="flex-row items-center justify-between gap-x-2">
        <AppText variant="overline" color="white" className="shrink py-2">
          {describeStatus()}
        </AppText>
        <Pressable
          role="button"
          aria-label={t('duty.rosterLink')}
          onPress={() => navigate('OnDuty')}
          className="-mr-1 min-h-12 min-w-12 flex-row items-center justify-end active:opacity-70"
        >
          {duty.teammates.length > 0 && !isNarrow ? (
            <AvatarStack people={duty.teammates} />
          ) : (
            <Icon name="people" size={24} color="white" />
          )}
          <Icon name="chevron-forward" size={18} color="white" />
        </Pressable>
      </View>
      <AppText role="heading" variant="heroTitle" color="white">
        {duty.roleName}
      </AppText>
      <AppText color="white" className="pb-3">
        {joinDetails(formatTimeRange(duty.startsAt, duty.endsAt), duty.campusName)}
      </AppText>
      {duty.checkedInAt ? (
        <Button
          label={t('duty.seeRoster')}
          variant="onHero"
          icon="people"
          isCompact
          onPress={() => navigate('OnDuty')}
        />
      ) : (
        <Button
          label={t('duty.checkIn')}
          variant="onHero"
          icon="checkmark-circle"
          isCompact
          requiresConnection
          isBusy={createCheckIn.isPending}
          onPress={checkIn}
        />
      )}
    </View>
  )
}
