import { useEffect } from 'react'
import { type UseFormReturn, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { EventRead } from '../../api/generated/types.gen'
import { Card } from '../../components/Card'
import { ChoiceField } from '../../components/forms/ChoiceField'
import { DateTimeField } from '../../components/forms/DateTimeField'
import { SelectField } from '../../components/forms/SelectField'
import { TextField } from '../../components/forms/TextField'
import { useCampusOptions } from '../../hooks/campuses'
import { toRequestDate, toWallTime } from '../../utils/wallTime'
import { getScheduleLimits } from './calendarDays'
import { computeMovedEnd, type EventFormValues } from './eventFormValues'
import { listEventTypeOptions } from './eventTypes'
import { isInLastWeek, listFrequencyOptions } from './repeatRules'

type EventForm = UseFormReturn<EventFormValues, unknown, EventFormValues>

/** Keeps the duration, and a frequency that the date allows, when the start changes. */
function useStartDependencies(form: EventForm, isSeries: boolean): void {
  useEffect(() => {
    let previousStart = form.getValues('startsAt')
    return form.subscribe({
      name: 'startsAt',
      formState: { values: true },
      callback({ values: { startsAt, endsAt, frequency } }) {
        if (startsAt === previousStart) {
          return
        }
        const movedEnd = computeMovedEnd(endsAt, previousStart, startsAt)
        previousStart = startsAt
        form.setValue('endsAt', movedEnd, { shouldDirty: true })
        if (!isSeries && frequency === 'monthly_by_last_weekday' && !isInLastWeek(startsAt)) {
          form.setValue('frequency', 'monthly_by_weekday', { shouldDirty: true })
        }
      },
    })
  }, [form, isSeries])
}

export function EventFields({ form, event }: { form: EventForm; event?: EventRead }) {
  const { t } = useTranslation()
  const { control } = form
  const campusOptions = useCampusOptions([event?.campusId])
  const [startsAt, frequency] = useWatch({ control, name: ['startsAt', 'frequency'] })
  useStartDependencies(form, Boolean(event?.repeat))

  const day = toRequestDate(startsAt)
  const hasNewDate = event !== undefined && day !== toRequestDate(event.startsAt)
  const series = event?.repeat
    ? { ...event.repeat, anchorDate: hasNewDate ? day : event.repeat.anchorDate }
    : undefined
  const canChangeRepeat = !series || event?.editScopes.includes('following')

  return (
    <>
      <Card className="gap-5">
        <TextField
          control={control}
          name="title"
          label={t('schedule.eventForm.title')}
          placeholder={t('schedule.eventForm.titlePlaceholder')}
        />
        <ChoiceField
          control={control}
          name="type"
          label={t('schedule.eventForm.type')}
          options={listEventTypeOptions()}
        />
        {campusOptions.length > 1 && (
          <SelectField
            control={control}
            name="campusId"
            label={t('common.campus')}
            options={campusOptions}
          />
        )}
      </Card>
      <Card className="gap-5">
        <DateTimeField
          control={control}
          name="startsAt"
          mode="dateTime"
          label={t('schedule.eventForm.startsAt')}
          {...getScheduleLimits()}
        />
        <DateTimeField
          control={control}
          name="endsAt"
          mode="dateTime"
          label={t('schedule.eventForm.endsAt')}
          minimumDate={toWallTime(day)}
        />
        {canChangeRepeat && (
          <SelectField
            control={control}
            name="frequency"
            label={t('schedule.eventForm.frequency')}
            options={listFrequencyOptions(day, series)}
          />
        )}
        {canChangeRepeat && frequency && (
          <DateTimeField
            control={control}
            name="until"
            mode="date"
            label={t('schedule.eventForm.until')}
            hint={t('schedule.eventForm.untilHint')}
            minimumDate={toWallTime(day)}
            isClearable
          />
        )}
      </Card>
    </>
  )
}
