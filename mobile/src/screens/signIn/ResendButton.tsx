import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { useRequestLoginCode } from '../../hooks/session'
import { useNow } from '../../hooks/useNow'
import { showErrorToast, showSuccessToast } from '../../utils/toasts'

interface ResendButtonProps {
  email: string
  initialWaitSeconds: number
  onSent: () => void
}

export function ResendButton({ email, initialWaitSeconds, onSent }: ResendButtonProps) {
  const { t } = useTranslation()
  const requestLoginCode = useRequestLoginCode()
  const now = useNow(500)
  const [availableAt, setAvailableAt] = useState(now + initialWaitSeconds * 1000)
  const waitSeconds = Math.ceil((availableAt - now) / 1000)

  async function resendCode(): Promise<void> {
    try {
      const cooldownSeconds = await requestLoginCode.submit(email)
      setAvailableAt(Date.now() + cooldownSeconds * 1000)
      showSuccessToast(t('signIn.resent'))
      onSent()
    } catch (error) {
      showErrorToast(error)
    }
  }

  return (
    <Button
      label={waitSeconds > 0 ? t('signIn.resendIn', { count: waitSeconds }) : t('signIn.resend')}
      variant="link"
      isCompact
      isDisabled={waitSeconds > 0}
      isBusy={requestLoginCode.isPending}
      onPress={resendCode}
      className="-my-2"
    />
  )
}
