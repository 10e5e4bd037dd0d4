import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { EventSummaryRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { joinDetails } from '../../utils/text'
import { formatWallTime } from '../../utils/wallTime'
import { countOpenSlots } from './calendarDays'
import { formatDayHeading } from './dateText'
import { DayMarker, type DayMarkerKind } from './DayMarker'
import { summarizeEvents } from './slotText'

const MAX_MARKER_COUNT = 4

interface DayCellProps {
  day: string
  events: EventSummaryRead[]
  isToday: boolean
  isSelected: boolean
  onPress: () => void
}

export function DayCell({ day, events, isToday, isSelected, onPress }: DayCellProps) {
  const { t } = useTranslation()
  const isServing = events.some((event) => event.myState !== null)
  const openEventCount = events.filter((event) => countOpenSlots([event]) > 0).length
  const markers: DayMarkerKind[] = [
    ...(isServing ? (['serving'] as const) : []),
    ...events.map((_, index) => (index < openEventCount ? 'open' : 'event')),
  ]
  const unselectedColor = isToday ? 'info' : 'default'
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(
        formatDayHeading(day),
        isToday && t('common.today'),
        events.length > 0 && summarizeEvents(events),
        isServing && t('schedule.calendar.serving'),
      )}
      onPress={onPress}
      className="min-h-12 flex-1 items-center active:opacity-60"
    >
      <View
        className={clsx(
          'min-h-9 min-w-9 items-center justify-center rounded-full',
          isSelected ? 'bg-primary' : isToday && 'bg-info-fill',
        )}
      >
        <AppText
          variant={isSelected || isToday ? 'rowTitle' : 'body'}
          color={isSelected ? 'white' : unselectedColor}
          maxFontSizeMultiplier={1.4}
        >
          {formatWallTime(day, 'd')}
        </AppText>
      </View>
      <View className="h-3 flex-row items-center gap-0.5">
        {markers.slice(0, MAX_MARKER_COUNT).map((kind, index) => (
          <DayMarker key={index} kind={kind} />
        ))}
      </View>
    </Pressable>
  )
}
