import { useTranslation } from 'react-i18next'

import type { ChurchUpdate } from '../../api/generated/types.gen'
import { zChurchUpdate } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { TextField } from '../../components/forms/TextField'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { useUpdateChurch } from '../../hooks/settings/organization'
import { useRecordForm } from '../../hooks/useAppForm'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { showSuccessToast } from '../../utils/toasts'

const CHURCH_SCHEMA = zChurchUpdate.pick({ name: true, emergencyNumber: true })

export function ChurchFormScreen({ navigation }: ScreenProps<'ChurchForm'>) {
  const { t } = useTranslation()
  const { name, emergencyNumber } = useMembership().church
  const updateChurch = useUpdateChurch()
  const form = useRecordForm(CHURCH_SCHEMA, { name, emergencyNumber })

  async function saveChurch(body: ChurchUpdate): Promise<void> {
    await updateChurch.submit({ body })
    navigation.goBack()
    showSuccessToast(t('settings.organization.saved'))
  }

  return (
    <FormScaffold
      title={t('settings.organization.details')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveChurch}
    >
      <Card className="gap-5">
        <TextField
          control={form.control}
          name="name"
          label={t('settings.organization.name')}
          autoCapitalize="words"
        />
        <TextField
          control={form.control}
          name="emergencyNumber"
          label={t('settings.organization.emergencyNumber')}
          hint={t('settings.organization.emergencyNumberHint')}
          inputMode="tel"
        />
      </Card>
    </FormScaffold>
  )
}
