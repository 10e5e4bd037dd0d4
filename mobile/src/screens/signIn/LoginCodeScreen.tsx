import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorCode } from '../../api/errors'
import { Button } from '../../components/Button'
import { Field } from '../../components/forms/Field'
import { InputBox } from '../../components/forms/InputBox'
import { WelcomeCard, WelcomeScaffold } from '../../components/layouts/WelcomeScaffold'
import { useVerifyLoginCode } from '../../hooks/session'
import type { ScreenProps } from '../../navigation/types'
import { describeError } from '../../utils/toasts'
import { ResendButton } from './ResendButton'
import { SignInSubmit } from './SignInSubmit'
import { useSignInRequest } from './useSignInRequest'

const CODE_LENGTH = 6

export function LoginCodeScreen({ navigation, route }: ScreenProps<'LoginCode'>) {
  const { t } = useTranslation()
  const { email, resendAfterSeconds } = route.params
  const [code, setCode] = useState('')
  const [isIncomplete, setIsIncomplete] = useState(false)
  const verifyLoginCode = useVerifyLoginCode(email)
  const { state, runRequest } = useSignInRequest()
  const isRefused = state.status === 'failed' && getErrorCode(state.error) === 'code_refused'
  const refusal = isRefused ? describeError(state.error) : undefined
  const error = isIncomplete ? t('signIn.codeIncomplete') : refusal

  function submitCode(digits: string): void {
    setIsIncomplete(digits.length < CODE_LENGTH)
    if (digits.length === CODE_LENGTH) {
      void runRequest(() => verifyLoginCode.submit(digits))
    }
  }

  // The input has no `maxLength`, which would cut a pasted code that has a space in it.
  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH)
    setCode(digits)
    if (digits.length === CODE_LENGTH && digits !== code) {
      submitCode(digits)
    }
  }

  return (
    <WelcomeScaffold title={t('signIn.codeTitle')} subtitle={t('signIn.codeSubtitle', { email })}>
      <WelcomeCard>
        <Field label={t('signIn.code')} hint={t('signIn.codeHint')} error={error}>
          <InputBox
            autoFocus
            aria-label={t('signIn.code')}
            value={code}
            onChangeText={changeCode}
            inputMode="numeric"
            autoComplete="one-time-code"
            isInvalid={Boolean(error)}
            isCode
          />
        </Field>
        <SignInSubmit
          label={t('signIn.verify')}
          state={isRefused ? { status: 'idle' } : state}
          onPress={() => submitCode(code)}
        />
        <ResendButton
          email={email}
          initialWaitSeconds={resendAfterSeconds}
          onSent={() => setCode('')}
        />
      </WelcomeCard>
      <Button
        label={t('signIn.changeEmail')}
        variant="secondary"
        isCompact
        onPress={navigation.goBack}
      />
    </WelcomeScaffold>
  )
}
