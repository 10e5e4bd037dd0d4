import { queryOptions, useQuery } from '@tanstack/react-query'

import { listActiveEmergenciesQueryKey } from '../../api/generated/@tanstack/react-query.gen'
import {
  fetchActiveEmergencies,
  fetchEmergency,
  getEmergencyKey,
} from '../../services/emergencies/cache'
import { useSessionStore } from '../../stores/sessionStore'
import { useMembership } from '../useMembership'

// Keeps an open emergency current on a network that lets requests through but drops the socket.
const POLL_INTERVAL_MS = 10_000
const ALWAYS_REFETCHED = { refetchOnWindowFocus: 'always', refetchOnReconnect: 'always' } as const

export function buildEmergencyOptions(emergencyId: string) {
  return queryOptions({
    queryKey: getEmergencyKey(emergencyId),
    queryFn: ({ client }) => fetchEmergency(client, emergencyId),
  })
}

export function useEmergency(emergencyId: string) {
  return useQuery({
    ...buildEmergencyOptions(emergencyId),
    ...ALWAYS_REFETCHED,
    refetchInterval: ({ state }) => state.data?.status === 'active' && POLL_INTERVAL_MS,
  })
}

/** Those that the member raised or received. Never persisted: a saved one may be long over. */
export function useActiveEmergencies() {
  return useQuery({
    queryKey: listActiveEmergenciesQueryKey(),
    queryFn: ({ client }) => fetchActiveEmergencies(client),
    ...ALWAYS_REFETCHED,
  })
}

export function useCanRaiseEmergency(): boolean {
  const { church } = useMembership()
  const isPushAvailable = useSessionStore((state) => Boolean(state.account?.isPushAvailable))
  return isPushAvailable && church.alertKinds.includes('emergency')
}
