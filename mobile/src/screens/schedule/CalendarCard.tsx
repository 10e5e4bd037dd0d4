import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { EventSummaryRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { IconButton } from '../../components/IconButton'
import { useIsNarrow } from '../../theme/fontScale'
import { formatWallTime } from '../../utils/wallTime'
import {
  type CalendarPeriod,
  findAdjacentDay,
  getToday,
  listMonthWeeks,
  listWeekDays,
  selectEventsInRange,
} from './calendarDays'
import { formatDateRange } from './dateText'
import { MonthGrid } from './MonthGrid'
import { summarizeEvents } from './slotText'

const MIN_WIDTH_FOR_HEADER_ROW = 300

interface CalendarCardProps {
  period: CalendarPeriod
  selectedDay: string
  /** Undefined until they have loaded. */
  events: EventSummaryRead[] | undefined
  onSelectDay: (day: string) => void
}

/** The title and arrows of a month or a week, and a month's grid. */
export function CalendarCard({ period, selectedDay, events, onSelectDay }: CalendarCardProps) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_HEADER_ROW)
  const isMonth = period === 'month'
  const weekDays = listWeekDays(selectedDay)
  const shownDays = isMonth ? listMonthWeeks(selectedDay).flat() : weekDays

  function renderArrow(direction: 'previous' | 'next') {
    const day = findAdjacentDay(selectedDay, period, direction === 'next' ? 1 : -1)
    return (
      <IconButton
        icon={direction === 'next' ? 'chevron-forward' : 'chevron-back'}
        variant="plain"
        accessibilityLabel={t(`schedule.calendar.${direction}.${period}`)}
        isDisabled={!day}
        onPress={() => day && onSelectDay(day)}
      />
    )
  }

  return (
    <Card isFlush>
      <View className={clsx('py-1', !isNarrow && 'flex-row items-center')}>
        <View aria-live="polite" className={clsx('pl-4', isNarrow ? 'pr-4 pt-2' : 'flex-1 py-1.5')}>
          <AppText role="heading" variant="section">
            {isMonth
              ? formatWallTime(selectedDay, 'MMMM yyyy')
              : formatDateRange(weekDays[0], weekDays[6])}
          </AppText>
          {!isMonth && events && (
            <AppText variant="secondary">
              {summarizeEvents(selectEventsInRange(events, weekDays[0], weekDays[6]))}
            </AppText>
          )}
        </View>
        <View className="flex-row items-center justify-end pr-1">
          {!shownDays.includes(getToday()) && (
            <Button
              label={t('common.today')}
              variant="link"
              isCompact
              className="-mx-1"
              onPress={() => onSelectDay(getToday())}
            />
          )}
          {renderArrow('previous')}
          {renderArrow('next')}
        </View>
      </View>
      {isMonth && (
        <MonthGrid selectedDay={selectedDay} events={events ?? []} onSelectDay={onSelectDay} />
      )}
    </Card>
  )
}
