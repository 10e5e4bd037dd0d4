import { useTranslation } from 'react-i18next'

import type { UnavailabilityCreate } from '../../api/generated/types.gen'
import { zUnavailabilityCreate } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { Notice } from '../../components/Notice'
import { useCreateUnavailability } from '../../hooks/availability'
import { useAppForm, useNewRecordId } from '../../hooks/useAppForm'
import type { ScreenProps } from '../../navigation/types'
import { validateDateRange } from './dateRange'
import { DateRangeFields } from './DateRangeFields'

const unavailabilitySchema = zUnavailabilityCreate.superRefine(validateDateRange)

export function UnavailabilityFormScreen({ navigation }: ScreenProps<'UnavailabilityForm'>) {
  const { t } = useTranslation()
  const createUnavailability = useCreateUnavailability()
  const form = useAppForm(unavailabilitySchema, { id: useNewRecordId(), startsOn: '', endsOn: '' })

  async function saveUnavailability(body: UnavailabilityCreate): Promise<void> {
    await createUnavailability.submit({ body })
    navigation.goBack()
  }

  return (
    <FormScaffold
      title={t('availability.away.add')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveUnavailability}
    >
      <Card className="gap-5">
        <DateRangeFields form={form} />
      </Card>
      <Notice message={t('availability.away.explanation')} />
    </FormScaffold>
  )
}
