import { useTranslation } from 'react-i18next'

import { zAccountUpdate } from '../../api/generated/zod.gen'
import { Button } from '../../components/Button'
import { SubmitButton } from '../../components/forms/SubmitButton'
import { TextField } from '../../components/forms/TextField'
import { WelcomeCard, WelcomeScaffold } from '../../components/layouts/WelcomeScaffold'
import { useSignOut, useUpdateAccount } from '../../hooks/session'
import { useAppForm } from '../../hooks/useAppForm'

export function NameScreen() {
  const { t } = useTranslation()
  const form = useAppForm(zAccountUpdate, { displayName: '' })
  const updateAccount = useUpdateAccount()
  const signOut = useSignOut()

  return (
    <WelcomeScaffold title={t('onboarding.nameTitle')} subtitle={t('onboarding.nameSubtitle')}>
      <WelcomeCard>
        <TextField
          control={form.control}
          name="displayName"
          label={t('onboarding.name')}
          hint={t('onboarding.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <SubmitButton
          form={form}
          label={t('common.continue')}
          onSubmit={(body) => updateAccount.submit({ body })}
        />
      </WelcomeCard>
      <Button label={t('signIn.signOut')} variant="secondary" isCompact onPress={signOut} />
    </WelcomeScaffold>
  )
}
