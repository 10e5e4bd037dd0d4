import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { EventSummaryRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { AvatarStack } from '../../components/Avatar'
import { Badge } from '../../components/Badge'
import { Card } from '../../components/Card'
import { ProgressBar } from '../../components/ProgressBar'
import { joinDetails } from '../../utils/text'
import { countOpenSlots, hasEnded } from './calendarDays'
import { formatEventTimes } from './dateText'

export function EventSummaryCard({ event }: { event: EventSummaryRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const openCount = countOpenSlots([event])
  const myState = hasEnded(event) ? null : event.myState
  const filledText = t('schedule.slots.filled', {
    filledCount: event.filledCount,
    count: event.slotCount,
  })
  return (
    <Card onPress={() => navigate('Event', { eventId: event.id })} className="gap-2.5">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <AppText variant="rowTitle" className="shrink grow">
            {event.title}
          </AppText>
          <View className="max-w-full flex-row flex-wrap gap-1.5">
            {myState === 'assigned' && (
              <Badge label={t('schedule.ownStates.assigned')} tone="warning" icon="star" />
            )}
            {myState === 'accepted' && (
              <Badge label={t('schedule.ownStates.accepted')} tone="success" icon="star" />
            )}
            {openCount > 0 && (
              <Badge label={t('schedule.slots.open', { count: openCount })} tone="warning" />
            )}
          </View>
        </View>
        <AppText variant="secondary">
          {joinDetails(
            formatEventTimes(event),
            event.campusName,
            event.type === 'training' && t('schedule.types.training'),
            event.slotCount === 0 && t('schedule.slots.none'),
          )}
        </AppText>
      </View>
      {event.slotCount > 0 && (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          {event.people.length > 0 && <AvatarStack people={event.people} />}
          <View aria-hidden className="w-8 grow">
            <ProgressBar
              fraction={event.filledCount / event.slotCount}
              accessibilityLabel={filledText}
            />
          </View>
          <AppText variant="secondary">{filledText}</AppText>
        </View>
      )}
    </Card>
  )
}
