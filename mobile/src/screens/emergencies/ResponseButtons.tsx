import { useTranslation } from 'react-i18next'

import type { EmergencyRead, EmergencyResponse } from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { useRespondToEmergency } from '../../hooks/emergencies/mutations'
import { useMembership } from '../../hooks/useMembership'
import { findRecipient } from '../../services/emergencies/recipients'

/** The buttons stay enabled offline, because the signal may be back before the app knows it. */
export function ResponseButtons({ emergency }: { emergency: EmergencyRead }) {
  const { t } = useTranslation()
  const respond = useRespondToEmergency()
  const ownResponse = findRecipient(emergency, useMembership().id)?.response

  function getButtonProps(response: EmergencyResponse) {
    const isBusy = respond.pendingVariables?.body.response === response
    return {
      isBusy,
      isDisabled: respond.isPending && !isBusy,
      onPress: () => respond.perform({ path: { emergency_id: emergency.id }, body: { response } }),
    }
  }

  if (ownResponse) {
    const otherResponse = ownResponse === 'responding' ? 'acknowledged' : 'responding'
    return (
      <Notice tone="success" message={t(`emergencies.ownResponse.${ownResponse}`)}>
        <Button
          label={t(`emergencies.changeResponse.${otherResponse}`)}
          variant="secondary"
          isCompact
          {...getButtonProps(otherResponse)}
        />
      </Notice>
    )
  }
  return (
    <>
      <Button
        label={t('emergencies.respond.responding')}
        icon="walk"
        {...getButtonProps('responding')}
      />
      <Button
        label={t('emergencies.respond.acknowledged')}
        variant="secondary"
        icon="shield-half"
        {...getButtonProps('acknowledged')}
      />
    </>
  )
}
