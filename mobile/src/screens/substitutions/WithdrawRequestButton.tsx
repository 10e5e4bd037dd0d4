import { useTranslation } from 'react-i18next'

import type { SubstitutionRequestRead } from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { useWithdrawSubstitutionRequest } from '../../hooks/substitutions'
import { requestConfirmation } from '../../stores/confirmationStore'
import { showSuccessToast } from '../../utils/toasts'
import { formatDay } from '../../utils/wallTime'

export function WithdrawRequestButton({ request }: { request: SubstitutionRequestRead }) {
  const { t } = useTranslation()
  const withdrawRequest = useWithdrawSubstitutionRequest()

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('substitutions.withdrawTitle'),
      message: t('substitutions.withdrawMessage', {
        role: request.roleName,
        day: formatDay(request.startsAt),
      }),
      confirmLabel: t('substitutions.withdraw'),
      cancelLabel: t('substitutions.withdrawCancel'),
    })
    if (isConfirmed && (await withdrawRequest.perform({ path: { request_id: request.id } }))) {
      showSuccessToast(t('substitutions.withdrawn'))
    }
  }

  return (
    <Button
      label={t('substitutions.withdraw')}
      variant="secondary"
      isCompact
      requiresConnection
      isBusy={withdrawRequest.isPending}
      onPress={confirmWithdrawal}
    />
  )
}
