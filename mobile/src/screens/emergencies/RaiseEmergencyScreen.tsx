import { useEffect } from 'react'

import { useRaiseEmergency } from '../../hooks/emergencies/useRaiseEmergency'
import type { ScreenProps } from '../../navigation/types'
import { EmergencyAttemptView } from './EmergencyAttemptView'
import { RaiseEmergencyForm } from './RaiseEmergencyForm'

export function RaiseEmergencyScreen({ navigation }: ScreenProps<'RaiseEmergency'>) {
  const { emergencyId, attempt, isConfirmed, send } = useRaiseEmergency()

  useEffect(() => {
    if (isConfirmed) {
      navigation.replace('Emergency', { emergencyId })
    }
  }, [emergencyId, isConfirmed, navigation])

  return attempt ? (
    <EmergencyAttemptView attempt={attempt} onRetry={() => send(attempt.content)} />
  ) : (
    <RaiseEmergencyForm onSend={send} />
  )
}
