import { useNavigation } from '@react-navigation/native'
import { t } from 'i18next'
import { useController } from 'react-hook-form'
import { View } from 'react-native'
import * as z from 'zod'

import type { AvailabilityRead, ServingPreferenceUpdate } from '../../api/generated/types.gen'
import { zServingPreferenceUpdate } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { ChoiceField } from '../../components/forms/ChoiceField'
import { StepperField } from '../../components/forms/StepperField'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { ToggleRow } from '../../components/ToggleRow'
import { useAvailability, useUpdateServingPreference } from '../../hooks/availability'
import { useRecordForm } from '../../hooks/useAppForm'
import { showSuccessToast } from '../../utils/toasts'
import { formatWeek, WEEKS } from './weeks'

const DEFAULT_MONTHLY_MAXIMUM = 4
const MAX_MONTHLY_MAXIMUM = 31

const preferenceSchema = zServingPreferenceUpdate
  .extend({ hasMaximum: z.boolean() })
  .transform(({ weeks, hasMaximum, monthlyMaximum }) => ({
    weeks,
    monthlyMaximum: hasMaximum ? monthlyMaximum : null,
  }))

export function ServingPreferenceScreen() {
  return (
    <QueryGate title={t('availability.preference.title')} query={useAvailability()}>
      {(availability) => <PreferenceForm availability={availability} />}
    </QueryGate>
  )
}

function PreferenceForm({ availability }: { availability: AvailabilityRead }) {
  const navigation = useNavigation()
  const updatePreference = useUpdateServingPreference()
  const form = useRecordForm(preferenceSchema, {
    weeks: availability.weeks,
    hasMaximum: availability.monthlyMaximum !== null,
    monthlyMaximum: availability.monthlyMaximum ?? DEFAULT_MONTHLY_MAXIMUM,
  })
  const { field: hasMaximum } = useController({ control: form.control, name: 'hasMaximum' })

  async function savePreference(body: ServingPreferenceUpdate): Promise<void> {
    await updatePreference.submit({ body })
    showSuccessToast(t('availability.preference.saved'))
    navigation.goBack()
  }

  return (
    <FormScaffold
      title={t('availability.preference.title')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={savePreference}
    >
      <Card>
        <ChoiceField
          control={form.control}
          name="weeks"
          isMultiple
          label={t('availability.preference.weeks')}
          hint={t('availability.preference.weeksHint')}
          options={WEEKS.map((week) => ({ value: week, label: formatWeek(week) }))}
        />
      </Card>
      <Card isFlush>
        <ToggleRow
          title={t('availability.preference.hasMaximum')}
          subtitle={t('availability.preference.hasMaximumHint')}
          value={hasMaximum.value}
          onChange={hasMaximum.onChange}
        />
        {hasMaximum.value && (
          <View className="px-4 pb-4">
            <StepperField
              control={form.control}
              name="monthlyMaximum"
              label={t('availability.preference.maximumField')}
              minimum={1}
              maximum={MAX_MONTHLY_MAXIMUM}
            />
          </View>
        )}
      </Card>
    </FormScaffold>
  )
}
