import { getCalendars } from 'expo-localization'
import { useTranslation } from 'react-i18next'

import type { TimeZoneRead } from '../../api/generated/types.gen'
import { zChurchCreate } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { SelectField } from '../../components/forms/SelectField'
import { TextField } from '../../components/forms/TextField'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { useCreateChurch, useTimeZones } from '../../hooks/session'
import { useAppForm, useNewRecordId } from '../../hooks/useAppForm'
import { buildTimeZoneOption, findTimeZone } from './timeZoneOptions'

export function CreateChurchScreen() {
  const { t } = useTranslation()
  return (
    <QueryGate title={t('onboarding.createTitle')} query={useTimeZones()}>
      {(timeZones) => <ChurchForm timeZones={timeZones} />}
    </QueryGate>
  )
}

function ChurchForm({ timeZones }: { timeZones: TimeZoneRead[] }) {
  const { t } = useTranslation()
  const createChurch = useCreateChurch()
  const form = useAppForm(zChurchCreate, {
    id: useNewRecordId(),
    name: '',
    timeZone: findTimeZone(timeZones, getCalendars()[0].timeZone)?.name,
    campusName: t('onboarding.defaultCampusName'),
  })

  return (
    <FormScaffold
      title={t('onboarding.createTitle')}
      form={form}
      submitLabel={t('onboarding.createTitle')}
      onSubmit={(body) => createChurch.submit({ body })}
    >
      <Card className="gap-5">
        <TextField
          control={form.control}
          name="name"
          label={t('onboarding.churchName')}
          autoCapitalize="words"
        />
        <SelectField
          control={form.control}
          name="timeZone"
          label={t('onboarding.timeZone')}
          hint={t('onboarding.timeZoneHint')}
          options={timeZones.map(buildTimeZoneOption)}
        />
        <TextField
          control={form.control}
          name="campusName"
          label={t('onboarding.campusName')}
          hint={t('onboarding.campusHint')}
          autoCapitalize="words"
        />
      </Card>
    </FormScaffold>
  )
}
