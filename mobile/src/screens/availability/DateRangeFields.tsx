import { useEffect } from 'react'
import { type UseFormReturn, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { DateTimeField } from '../../components/forms/DateTimeField'
import { getChurchNow, toWallTime } from '../../utils/wallTime'
import type { DateRange } from './dateRange'

/** A first and a last day, from today on. The last day follows a first day that passes it. */
export function DateRangeFields<Values extends DateRange>(props: {
  form: UseFormReturn<Values, unknown, unknown>
}) {
  const { t } = useTranslation()
  // The library's path types cannot resolve a field name of a generic `Values`.
  const { control, getValues, setValue } = props.form as unknown as UseFormReturn<DateRange>
  const startsOn = useWatch({ control, name: 'startsOn' })

  useEffect(() => {
    if (startsOn && (getValues('endsOn') ?? '') < startsOn) {
      setValue('endsOn', startsOn, { shouldDirty: true, shouldValidate: true })
    }
  }, [startsOn, getValues, setValue])

  return (
    <>
      <DateTimeField
        control={control}
        name="startsOn"
        mode="date"
        label={t('availability.range.startsOn')}
        minimumDate={getChurchNow()}
      />
      <DateTimeField
        control={control}
        name="endsOn"
        mode="date"
        label={t('availability.range.endsOn')}
        minimumDate={startsOn ? toWallTime(startsOn) : getChurchNow()}
      />
    </>
  )
}
