import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { zLoginCodeCreate } from '../../api/generated/zod.gen'
import { EMAIL_INPUT, TextField } from '../../components/forms/TextField'
import { WelcomeCard, WelcomeScaffold } from '../../components/layouts/WelcomeScaffold'
import { Notice } from '../../components/Notice'
import { useRequestLoginCode } from '../../hooks/session'
import { useAppForm } from '../../hooks/useAppForm'
import { useSessionStore } from '../../stores/sessionStore'
import { SignInSubmit } from './SignInSubmit'
import { useSignInRequest } from './useSignInRequest'

export function SignInScreen({ accessory }: { accessory?: ReactNode }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const wasExpired = useSessionStore((state) => state.wasExpired)
  const form = useAppForm(zLoginCodeCreate, { email: '' })
  const requestLoginCode = useRequestLoginCode()
  const { state, runRequest } = useSignInRequest()

  const sendCode = form.handleSubmit(({ email }) =>
    runRequest(async () => {
      const resendAfterSeconds = await requestLoginCode.submit(email)
      navigation.navigate('LoginCode', { email, resendAfterSeconds })
    }),
  )

  return (
    <WelcomeScaffold title={t('signIn.appName')} subtitle={t('signIn.tagline')}>
      {wasExpired && <Notice tone="warning" message={t('signIn.expired')} />}
      <WelcomeCard>
        <TextField
          control={form.control}
          name="email"
          label={t('signIn.email')}
          hint={t('signIn.emailHint')}
          {...EMAIL_INPUT}
          autoComplete="email"
          returnKeyType="send"
          onSubmitEditing={() => sendCode()}
        />
        <SignInSubmit label={t('signIn.sendCode')} state={state} onPress={sendCode} />
      </WelcomeCard>
      {accessory}
    </WelcomeScaffold>
  )
}
