import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText'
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

  if (waitSeconds > 0) {
    return (
      <AppText color="secondary" className="py-1 text-center">
        {t('signIn.resendIn', { count: waitSeconds })}
      </AppText>
    )
  }
  return (
    <Button
      label={t('signIn.resend')}
      variant="link"
      isCompact
      isBusy={requestLoginCode.isPending}
      onPress={resendCode}
      className="-my-2"
    />
  )
}
