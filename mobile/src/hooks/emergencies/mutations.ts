import { useQueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useRef } from 'react'

import {
  createEmergencyUpdateMutation,
  endEmergencyMutation,
  respondToEmergencyMutation,
} from '../../api/generated/@tanstack/react-query.gen'
import type { EmergencyRead, EmergencyUpdateCreate } from '../../api/generated/types.gen'
import { storeEmergency } from '../../services/emergencies/cache'
import { useApiMutation } from '../useApiMutation'

function useEmergencyResult() {
  const queryClient = useQueryClient()
  return { onSuccess: (emergency: EmergencyRead) => storeEmergency(queryClient, emergency) }
}

export function useRespondToEmergency() {
  return useApiMutation({ ...respondToEmergencyMutation(), ...useEmergencyResult() }, [])
}

export function useEndEmergency() {
  return useApiMutation({ ...endEmergencyMutation(), ...useEmergencyResult() }, [])
}

/** Returns a function that posts an update. A retry of the same text keeps its id. */
export function usePostEmergencyUpdate(emergencyId: string): (body: string) => Promise<void> {
  const mutation = useApiMutation(
    { ...createEmergencyUpdateMutation(), ...useEmergencyResult() },
    [],
  )
  const unconfirmedUpdateRef = useRef<EmergencyUpdateCreate>(undefined)

  return async (body) => {
    if (unconfirmedUpdateRef.current?.body !== body) {
      unconfirmedUpdateRef.current = { id: randomUUID(), body }
    }
    await mutation.submit({
      path: { emergency_id: emergencyId },
      body: unconfirmedUpdateRef.current,
    })
    unconfirmedUpdateRef.current = undefined
  }
}
