import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { describeError } from '../../utils/toasts'

const SLOW_AFTER_MS = 6000

type RequestState = { status: 'idle' | 'pending' | 'slow' } | { status: 'failed'; error: unknown }

/** Tracks a sign-in request that the user may repeat while it is slow. */
export function useSignInRequest() {
  const [state, setState] = useState<RequestState>({ status: 'idle' })
  const latestAttemptRef = useRef(0)

  useEffect(() => {
    if (state.status === 'pending') {
      const timer = setTimeout(() => setState({ status: 'slow' }), SLOW_AFTER_MS)
      return () => clearTimeout(timer)
    }
  }, [state])

  async function runRequest(request: () => Promise<unknown>): Promise<void> {
    if (state.status === 'pending') {
      return
    }
    const attempt = ++latestAttemptRef.current
    setState({ status: 'pending' })
    const outcome = await request().then<RequestState, RequestState>(
      () => ({ status: 'idle' }),
      (error: unknown) => ({ status: 'failed', error }),
    )
    if (attempt === latestAttemptRef.current) {
      setState(outcome)
    }
  }

  return { state, runRequest }
}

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
