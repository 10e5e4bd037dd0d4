import { useTranslation } from 'react-i18next'

import type { AccountUpdate } from '../../api/generated/types.gen'
import { zAccountUpdate } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { TextField } from '../../components/forms/TextField'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { useUpdateAccount } from '../../hooks/session'
import { useRecordForm } from '../../hooks/useAppForm'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { showSuccessToast } from '../../utils/toasts'

export function AccountFormScreen({ navigation }: ScreenProps<'AccountForm'>) {
  const { t } = useTranslation()
  const { name, phone } = useMembership()
  const updateAccount = useUpdateAccount()
  const form = useRecordForm(zAccountUpdate, { displayName: name, phone })

  async function saveAccount(body: AccountUpdate): Promise<void> {
    await updateAccount.submit({ body })
    navigation.goBack()
    showSuccessToast(t('settings.profile.saved'))
  }

  return (
    <FormScaffold
      title={t('settings.profile.edit')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveAccount}
    >
      <Card className="gap-5">
        <TextField
          control={form.control}
          name="displayName"
          label={t('settings.profile.name')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField
          control={form.control}
          name="phone"
          label={t('settings.profile.phone')}
          hint={t('settings.profile.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
        />
      </Card>
    </FormScaffold>
  )
}
