/** Responses and socket events arrive in any order, so the highest revision of each one wins. */
import type { QueryClient } from '@tanstack/react-query'

import {
  listActiveEmergenciesQueryKey,
  readEmergencyQueryKey,
} from '../../api/generated/@tanstack/react-query.gen'
import { listActiveEmergencies, readEmergency } from '../../api/generated/sdk.gen'
import type { EmergencyRead } from '../../api/generated/types.gen'

export function getEmergencyKey(emergencyId: string) {
  return readEmergencyQueryKey({ path: { emergency_id: emergencyId } })
}

/** Applies a socket event or a write's response to the emergency's query and the active list. */
export function storeEmergency(queryClient: QueryClient, received: EmergencyRead): EmergencyRead {
  const emergency = storeNewestRevision(queryClient, received)
  const queryKey = listActiveEmergenciesQueryKey()
  const list = queryClient.getQueryState<EmergencyRead[]>(queryKey)
  const others = list?.data?.filter(({ id }) => id !== emergency.id) ?? []
  queryClient.setQueryData(queryKey, selectActive([emergency, ...others]))
  // A response that is still in flight may predate this emergency, and would drop it from the list.
  if (list?.status !== 'success' || list.fetchStatus !== 'idle') {
    void queryClient.invalidateQueries({ queryKey })
  }
  return emergency
}

export async function fetchEmergency(
  queryClient: QueryClient,
  emergencyId: string,
): Promise<EmergencyRead> {
  const { data } = await readEmergency({ path: { emergency_id: emergencyId } })
  return storeNewestRevision(queryClient, data)
}

export async function fetchActiveEmergencies(queryClient: QueryClient): Promise<EmergencyRead[]> {
  const { data } = await listActiveEmergencies()
  return selectActive(data.map((emergency) => storeNewestRevision(queryClient, emergency)))
}

function storeNewestRevision(queryClient: QueryClient, received: EmergencyRead): EmergencyRead {
  const queryKey = getEmergencyKey(received.id)
  const cached = queryClient.getQueryData<EmergencyRead>(queryKey)
  if (cached && cached.revision > received.revision) {
    return cached
  }
  queryClient.setQueryData(queryKey, received)
  return received
}

/** Real emergencies before drills, and the newest first. */
function selectActive(emergencies: EmergencyRead[]): EmergencyRead[] {
  return emergencies
    .filter(({ status }) => status === 'active')
    .sort(
      (a, b) =>
        Number(a.isDrill) - Number(b.isDrill) || Date.parse(b.raisedAt) - Date.parse(a.raisedAt),
    )
}
