import { useTranslation } from 'react-i18next'

import { QueryGate } from '../../components/layouts/QueryGate'
import { useCampuses } from '../../hooks/campuses'
import { useEvent } from '../../hooks/schedule/events'
import type { ScreenProps } from '../../navigation/types'
import { EditEventForm } from './EditEventForm'
import { NewEventForm } from './NewEventForm'

export function EventFormScreen({ route: { params } }: ScreenProps<'EventForm'>) {
  return params?.eventId ? (
    <EditEventGate eventId={params.eventId} />
  ) : (
    <NewEventGate day={params?.date} />
  )
}

function NewEventGate({ day }: { day?: string }) {
  const { t } = useTranslation()
  return (
    <QueryGate title={t('schedule.event.add')} query={useCampuses()}>
      {(campuses) => <NewEventForm campuses={campuses} day={day} />}
    </QueryGate>
  )
}

function EditEventGate({ eventId }: { eventId: string }) {
  const { t } = useTranslation()
  return (
    <QueryGate title={t('schedule.event.edit')} query={useEvent(eventId)}>
      {(event) => <EditEventForm event={event} />}
    </QueryGate>
  )
}
