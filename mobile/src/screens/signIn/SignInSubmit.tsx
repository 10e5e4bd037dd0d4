import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { describeError } from '../../utils/toasts'
import type { RequestState } from './useSignInRequest'

interface SignInSubmitProps {
  label: string
  state: RequestState
  onPress: () => void
}

/** A spinner first, then Retry if the request is slow, and the reason if it fails. */
export function SignInSubmit({ label, state, onPress }: SignInSubmitProps) {
  const { t } = useTranslation()
  const isSlow = state.status === 'slow'
  return (
    <>
      {isSlow && <Notice tone="warning" icon="time" message={t('signIn.slow')} />}
      {state.status === 'failed' && <Notice tone="danger" message={describeError(state.error)} />}
      <Button
        label={isSlow ? t('common.retry') : label}
        isBusy={state.status === 'pending'}
        onPress={onPress}
      />
    </>
  )
}
