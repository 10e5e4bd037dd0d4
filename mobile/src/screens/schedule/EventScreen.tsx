import { useTranslation } from 'react-i18next'

import { Button, type ButtonProps } from '../../components/Button'
import { IconButton } from '../../components/IconButton'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { Section } from '../../components/Section'
import { EmptyView } from '../../components/states/EmptyView'
import { getVisibleData } from '../../components/states/QueryView'
import { useEvent } from '../../hooks/schedule/events'
import type { ScreenProps } from '../../navigation/types'
import { CancelEventButton } from './CancelEventButton'
import { EventFactsCard } from './EventFactsCard'
import { ShiftCard } from './ShiftCard'

export function EventScreen({ route, navigation }: ScreenProps<'Event'>) {
  const { t } = useTranslation()
  const { eventId } = route.params
  const query = useEvent(eventId)
  const visibleEvent = getVisibleData(query)
  const canEdit = Boolean(visibleEvent?.editScopes.length)
  const addShiftButton: ButtonProps = {
    label: t('schedule.shift.add'),
    icon: 'add',
    requiresConnection: true,
    onPress: () => navigation.navigate('ShiftForm', { eventId }),
  }

  return (
    <DetailScaffold
      title={visibleEvent?.title ?? t('schedule.event.title')}
      query={query}
      actions={
        canEdit && (
          <IconButton
            icon="create-outline"
            accessibilityLabel={t('schedule.event.edit')}
            requiresConnection
            onPress={() => navigation.navigate('EventForm', { eventId })}
          />
        )
      }
    >
      {(event) => (
        <>
          <EventFactsCard event={event} />
          {event.shifts.length > 0 ? (
            <Section title={t('schedule.event.shifts')}>
              {event.shifts.map((shift) => (
                <ShiftCard key={shift.id} event={event} shift={shift} />
              ))}
              {canEdit && <Button {...addShiftButton} variant="secondary" />}
            </Section>
          ) : (
            <EmptyView
              icon="people-outline"
              title={t('schedule.event.noShiftsTitle')}
              message={t(`schedule.event.${canEdit ? 'noShiftsForLeader' : 'noShiftsForMember'}`)}
              action={canEdit && addShiftButton}
            />
          )}
          {canEdit && <CancelEventButton event={event} />}
        </>
      )}
    </DetailScaffold>
  )
}
