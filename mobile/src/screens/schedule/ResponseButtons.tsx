import { useTranslation } from 'react-i18next'

import { Button, ButtonRow } from '../../components/Button'
import { useAcceptShift, useDeclineShift } from '../../hooks/schedule/assignments'
import { requestConfirmation } from '../../stores/confirmationStore'
import { showSuccessToast } from '../../utils/toasts'
import { formatDay } from '../../utils/wallTime'
import { type AssignmentWarning, describeWarnings } from './warnings'

interface ResponseButtonsProps {
  shiftId: string
  roleName: string
  startsAt: string
  canAccept: boolean
  canDecline: boolean
  /** Confirmed before the user takes an open slot. */
  signUpWarnings?: AssignmentWarning[]
}

/** Accept and Decline for the user's own shift, or the button that takes an open slot. */
export function ResponseButtons({
  shiftId,
  roleName,
  startsAt,
  canAccept,
  canDecline,
  signUpWarnings = [],
}: ResponseButtonsProps) {
  const { t } = useTranslation()
  const acceptShift = useAcceptShift()
  const declineShift = useDeclineShift()
  const request = { path: { shift_id: shiftId } }
  const names = { roleName, day: formatDay(startsAt) }
  const isSignUp = !canDecline

  async function confirmAcceptance(): Promise<void> {
    const isConfirmed =
      !isSignUp ||
      signUpWarnings.length === 0 ||
      (await requestConfirmation({
        title: t('schedule.response.signUpTitle'),
        message: describeWarnings(signUpWarnings),
        confirmLabel: t('schedule.response.signUp'),
      }))
    if (isConfirmed && (await acceptShift.perform(request))) {
      showSuccessToast(t('schedule.response.accepted', names))
    }
  }

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('schedule.response.declineTitle', names),
      message: t('schedule.response.declineMessage', names),
      confirmLabel: t('schedule.response.declineConfirm'),
      cancelLabel: t('schedule.response.keep'),
      isDestructive: true,
    })
    if (isConfirmed && (await declineShift.perform(request))) {
      showSuccessToast(t('schedule.response.declined'))
    }
  }

  if (!canAccept && !canDecline) {
    return null
  }
  return (
    <ButtonRow>
      {canDecline && (
        <Button
          label={t('schedule.response.decline')}
          accessibilityLabel={t('schedule.response.declineLabel', names)}
          variant="secondary"
          isCompact
          className="grow"
          isBusy={declineShift.isPending}
          isDisabled={acceptShift.isPending}
          requiresConnection
          onPress={confirmDecline}
        />
      )}
      {canAccept && (
        <Button
          label={t(`schedule.response.${isSignUp ? 'signUp' : 'accept'}`)}
          accessibilityLabel={t(`schedule.response.${isSignUp ? 'signUp' : 'accept'}Label`, names)}
          variant={isSignUp ? 'secondary' : 'primary'}
          icon={isSignUp ? 'hand-left' : 'checkmark'}
          isCompact
          className="grow"
          isBusy={acceptShift.isPending}
          isDisabled={declineShift.isPending}
          requiresConnection
          onPress={confirmAcceptance}
        />
      )}
    </ButtonRow>
  )
}
