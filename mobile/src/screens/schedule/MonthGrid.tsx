import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { EventSummaryRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { formatWallTime } from '../../utils/wallTime'
import { getToday, listMonthWeeks, listWeekDays, selectEventsInRange } from './calendarDays'
import { DayCell } from './DayCell'
import { DayMarker } from './DayMarker'

const LEGEND = [
  { kind: 'event', labelKey: 'schedule.calendar.legendEvent' },
  { kind: 'open', labelKey: 'schedule.calendar.legendOpen' },
  { kind: 'serving', labelKey: 'schedule.calendar.serving' },
] as const

interface MonthGridProps {
  selectedDay: string
  events: EventSummaryRead[]
  onSelectDay: (day: string) => void
}

export function MonthGrid({ selectedDay, events, onSelectDay }: MonthGridProps) {
  const { t } = useTranslation()
  const today = getToday()
  return (
    <View className="px-1.5 pb-3">
      <View aria-hidden className="flex-row pb-1">
        {listWeekDays(selectedDay).map((day) => (
          <AppText
            key={day}
            variant="badge"
            color="secondary"
            maxFontSizeMultiplier={1.4}
            className="flex-1 text-center"
          >
            {formatWallTime(day, 'EEEEE')}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={formatWallTime(selectedDay, 'MMMM yyyy')}>
        {listMonthWeeks(selectedDay).map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map((day, dayIndex) =>
              day ? (
                <DayCell
                  key={day}
                  day={day}
                  events={selectEventsInRange(events, day)}
                  isToday={day === today}
                  isSelected={day === selectedDay}
                  onPress={() => onSelectDay(day)}
                />
              ) : (
                <View key={dayIndex} className="flex-1" />
              ),
            )}
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 pt-1">
        {LEGEND.map(({ kind, labelKey }) => (
          <View key={kind} className="flex-row items-center gap-1.5">
            <DayMarker kind={kind} />
            <AppText variant="caption">{t(labelKey)}</AppText>
          </View>
        ))}
      </View>
    </View>
  )
}
