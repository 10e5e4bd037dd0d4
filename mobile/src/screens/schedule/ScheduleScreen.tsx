import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '../../components/IconButton'
import { ListScaffold } from '../../components/layouts/ListScaffold'
import { Notice } from '../../components/Notice'
import { SegmentedControl } from '../../components/SegmentedControl'
import type { EventFilter } from '../../hooks/schedule/calendar'
import { useMembership } from '../../hooks/useMembership'
import { formatDay } from '../../utils/wallTime'
import { AutoFillButton } from './AutoFillButton'
import { CalendarCard } from './CalendarCard'
import { getToday } from './calendarDays'
import { EventSummaryCard } from './EventSummaryCard'
import { NoEventsView } from './NoEventsView'
import { ScheduleFilters } from './ScheduleFilters'
import { type ScheduleView, useScheduleEvents } from './useScheduleEvents'

const VIEWS: ScheduleView[] = ['month', 'week', 'list']

export function ScheduleScreen() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { isLeader } = useMembership()
  const [view, setView] = useState<ScheduleView>('month')
  const [filter, setFilter] = useState<EventFilter>({})
  const [chosenDay, setChosenDay] = useState<string>()
  const selectedDay = chosenDay ?? getToday()
  const { listQuery, monthEvents, lastCachedStart, getDayHeading } = useScheduleEvents(
    view,
    selectedDay,
    filter,
  )

  function openEventForm(): void {
    navigate('EventForm', { date: view === 'list' ? undefined : selectedDay })
  }

  return (
    <ListScaffold
      title={t('tabs.Schedule')}
      actions={
        isLeader && (
          <>
            <AutoFillButton />
            <IconButton
              icon="add"
              variant="primary"
              accessibilityLabel={t('schedule.event.add')}
              requiresConnection
              onPress={openEventForm}
            />
          </>
        )
      }
      header={
        <>
          <SegmentedControl
            segments={VIEWS.map((value) => ({ value, label: t(`schedule.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          <ScheduleFilters filter={filter} onChange={setFilter} />
          {lastCachedStart ? (
            <Notice
              tone="neutral"
              message={t('schedule.calendar.cachedUntil', { day: formatDay(lastCachedStart) })}
            />
          ) : null}
          {view !== 'list' && (
            <CalendarCard
              period={view}
              selectedDay={selectedDay}
              events={monthEvents}
              onSelectDay={setChosenDay}
            />
          )}
        </>
      }
      query={listQuery}
      getSectionTitle={getDayHeading}
      renderItem={(event) => <EventSummaryCard event={event} />}
      empty={
        <NoEventsView
          view={view}
          selectedDay={selectedDay}
          isFiltered={Object.values(filter).some(Boolean)}
          onClearFilter={() => setFilter({})}
          onAddEvent={openEventForm}
        />
      }
    />
  )
}
