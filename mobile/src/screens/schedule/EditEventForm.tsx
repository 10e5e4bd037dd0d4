import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { EventRead } from '../../api/generated/types.gen'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { useUpdateEvent } from '../../hooks/schedule/events'
import { useAppForm } from '../../hooks/useAppForm'
import { pickChangedFields } from '../../utils/changedFields'
import { showSuccessToast } from '../../utils/toasts'
import { EventFields } from './EventFields'
import {
  buildEventSchema,
  describeEditConsequences,
  type EventFormValues,
  listAllowedScopes,
  toEventBody,
  toEventValues,
} from './eventFormValues'
import { useScopePrompt } from './useScopePrompt'

export function EditEventForm(props: { event: EventRead }) {
  // The edit is relative to the event as it was opened, whatever another leader saves meanwhile.
  const [event] = useState(props.event)
  const { t } = useTranslation()
  const navigation = useNavigation()
  const updateEvent = useUpdateEvent()
  const { requestScope, scopeSheet } = useScopePrompt()
  const form = useAppForm(buildEventSchema(event), toEventValues(event))

  async function saveEvent(values: EventFormValues): Promise<void> {
    const scope = await requestScope({
      title: t('schedule.scopes.saveTitle'),
      singleScopeDialog: {
        title: t('schedule.eventForm.moveTitle', { title: values.title }),
        cancelLabel: t('forms.keepEditing'),
      },
      scopes: listAllowedScopes(event, values),
      startsAt: event.startsAt,
      describeConsequence: () => describeEditConsequences(event, values),
      confirmLabel: t('schedule.scopes.save'),
    })
    if (scope) {
      const changes = pickChangedFields(toEventBody(values), toEventBody(toEventValues(event)))
      await updateEvent.submit({ path: { event_id: event.id }, body: { ...changes, scope } })
      navigation.goBack()
      showSuccessToast(t('schedule.eventForm.saved'))
    }
  }

  return (
    <FormScaffold
      title={t('schedule.event.edit')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveEvent}
    >
      <EventFields form={form} event={event} />
      {scopeSheet}
    </FormScaffold>
  )
}
