import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { EventRead, ShiftDraft, ShiftRead } from '../../api/generated/types.gen'
import { zShiftDraft } from '../../api/generated/zod.gen'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { ChoiceField } from '../../components/forms/ChoiceField'
import { StepperField } from '../../components/forms/StepperField'
import { TextField } from '../../components/forms/TextField'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { useAccolades } from '../../hooks/accolades'
import { useCreateShift, useUpdateShift } from '../../hooks/schedule/events'
import { useAppForm, useNewRecordId } from '../../hooks/useAppForm'
import { pickChangedFields } from '../../utils/changedFields'
import { joinDetails } from '../../utils/text'
import { formatDay } from '../../utils/wallTime'
import { useScopePrompt } from './useScopePrompt'

const MAX_SLOT_COUNT = 20

/** Edits `shift`, or adds a shift to `event`. */
export function ShiftForm({ event, shift }: { event: EventRead; shift?: ShiftRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const createShift = useCreateShift()
  const updateShift = useUpdateShift()
  const newShiftId = useNewRecordId()
  const { requestScope, scopeSheet } = useScopePrompt()
  const accolades = useAccolades().data ?? shift?.requiredAccolades
  const [initialValues] = useState<ShiftDraft>({
    roleName: shift?.roleName ?? '',
    slotCount: shift?.slotCount ?? 1,
    requiredAccoladeIds: shift?.requiredAccolades.map(({ id }) => id) ?? [],
  })
  const form = useAppForm(zShiftDraft, initialValues)

  async function saveShift(values: ShiftDraft): Promise<void> {
    const scope = await requestScope({
      title: t(shift ? 'schedule.scopes.saveTitle' : 'schedule.scopes.addTitle'),
      scopes: (shift ?? event).editScopes,
      initialScope: shift ? 'this' : 'following',
      startsAt: event.startsAt,
      confirmLabel: t(shift ? 'schedule.scopes.save' : 'schedule.shift.add'),
    })
    if (!scope) {
      return
    }
    if (shift) {
      const body = { ...pickChangedFields(values, initialValues), scope }
      await updateShift.submit({ path: { shift_id: shift.id }, body })
    } else {
      const body = { ...values, id: newShiftId, scope }
      await createShift.submit({ path: { event_id: event.id }, body })
    }
    navigation.goBack()
  }

  return (
    <FormScaffold
      title={t(shift ? 'schedule.shift.edit' : 'schedule.shift.add')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveShift}
    >
      <AppText variant="secondary" className="px-1">
        {joinDetails(event.title, formatDay(event.startsAt))}
      </AppText>
      <Card className="gap-5">
        <TextField
          control={form.control}
          name="roleName"
          label={t('schedule.shift.roleName')}
          placeholder={t('schedule.shift.roleNamePlaceholder')}
        />
        <StepperField
          control={form.control}
          name="slotCount"
          label={t('schedule.shift.slotCount')}
          minimum={Math.max(shift?.acceptedCount ?? 0, 1)}
          maximum={MAX_SLOT_COUNT}
        />
        {accolades && (
          <ChoiceField
            isMultiple
            control={form.control}
            name="requiredAccoladeIds"
            label={t('schedule.shift.accolades')}
            hint={t(`schedule.shift.${accolades.length > 0 ? 'accoladesHint' : 'noAccolades'}`)}
            options={accolades.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </Card>
      {scopeSheet}
    </FormScaffold>
  )
}
