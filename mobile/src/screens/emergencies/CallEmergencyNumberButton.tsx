import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { useMembership } from '../../hooks/useMembership'
import { requestConfirmation } from '../../stores/confirmationStore'
import { callPhoneNumber } from '../../utils/phoneCalls'

export function CallEmergencyNumberButton({ isDrill }: { isDrill: boolean }) {
  const { t } = useTranslation()
  const { emergencyNumber } = useMembership().church

  function confirmDrillCall(): Promise<boolean> {
    return requestConfirmation({
      title: t('emergencies.drillCall.title'),
      message: t('emergencies.drillCall.message', { number: emergencyNumber }),
      confirmLabel: t('emergencies.drillCall.confirm'),
      isDestructive: true,
    })
  }

  async function callEmergencyNumber(): Promise<void> {
    if (!isDrill || (await confirmDrillCall())) {
      callPhoneNumber(emergencyNumber)
    }
  }

  return (
    <Button
      label={t('emergencies.call', { number: emergencyNumber })}
      variant="danger"
      icon="call"
      className="grow"
      onPress={callEmergencyNumber}
    />
  )
}
