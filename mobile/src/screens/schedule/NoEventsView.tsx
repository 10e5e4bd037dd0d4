import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText'
import { Button, type ButtonProps } from '../../components/Button'
import { Card } from '../../components/Card'
import { Section } from '../../components/Section'
import { EmptyView } from '../../components/states/EmptyView'
import { useMembership } from '../../hooks/useMembership'
import { formatDayHeading } from './dateText'
import type { ScheduleView } from './useScheduleEvents'

interface NoEventsViewProps {
  view: ScheduleView
  selectedDay: string
  isFiltered: boolean
  onClearFilter: () => void
  onAddEvent: () => void
}

export function NoEventsView({ view, selectedDay, isFiltered, ...handlers }: NoEventsViewProps) {
  const { t } = useTranslation()
  const { isLeader } = useMembership()
  const action: ButtonProps | false = isFiltered
    ? { label: t('schedule.filters.clear'), variant: 'tinted', onPress: handlers.onClearFilter }
    : isLeader && {
        label: t('schedule.event.add'),
        icon: 'add',
        requiresConnection: true,
        onPress: handlers.onAddEvent,
      }

  if (view === 'month') {
    return (
      <Section title={formatDayHeading(selectedDay)}>
        <Card className="gap-3">
          <AppText color="secondary">
            {t(`schedule.calendar.${isFiltered ? 'emptyFilteredDay' : 'emptyDay'}`)}
          </AppText>
          {action && <Button {...action} variant="tinted" isCompact />}
        </Card>
      </Section>
    )
  }
  if (isFiltered) {
    return (
      <EmptyView
        icon="funnel-outline"
        tone="neutral"
        title={t('states.noResultsTitle')}
        message={t('schedule.calendar.noMatchMessage')}
        action={action}
      />
    )
  }
  return (
    <EmptyView
      icon="calendar-outline"
      title={t(`schedule.calendar.${view === 'week' ? 'emptyWeekTitle' : 'emptyListTitle'}`)}
      message={t(`schedule.calendar.${isLeader ? 'emptyForLeader' : 'emptyForMember'}`)}
      action={action}
    />
  )
}
