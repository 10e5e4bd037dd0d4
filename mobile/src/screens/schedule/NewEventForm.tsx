import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { CampusRead } from '../../api/generated/types.gen'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { useCreateEvent } from '../../hooks/schedule/events'
import { useAppForm, useNewRecordId } from '../../hooks/useAppForm'
import { useMembership } from '../../hooks/useMembership'
import { EventFields } from './EventFields'
import {
  buildEventSchema,
  buildNewEventValues,
  type EventFormValues,
  toEventBody,
} from './eventFormValues'

export function NewEventForm({ campuses, day }: { campuses: CampusRead[]; day?: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { campusIds } = useMembership()
  const createEvent = useCreateEvent()
  const eventId = useNewRecordId()
  const openCampusIds = campuses.filter(({ isArchived }) => !isArchived).map(({ id }) => id)
  const campusId = openCampusIds.find((id) => campusIds.includes(id)) ?? openCampusIds[0]
  const form = useAppForm(buildEventSchema(), buildNewEventValues(campusId, day))

  async function saveEvent(values: EventFormValues): Promise<void> {
    await createEvent.submit({ body: { id: eventId, ...toEventBody(values) } })
    // Adding shifts is the next step.
    navigation.dispatch(StackActions.replace('Event', { eventId }))
  }

  return (
    <FormScaffold
      title={t('schedule.event.add')}
      form={form}
      submitLabel={t('schedule.eventForm.create')}
      onSubmit={saveEvent}
    >
      <EventFields form={form} />
    </FormScaffold>
  )
}
