import { useQuery } from '@tanstack/react-query'

import { listTeammatesOptions } from '../api/generated/@tanstack/react-query.gen'
import { PERSISTED } from '../services/queryPersistence'

/** Everyone who is active or invited, by name. */
export function useTeammates() {
  return useQuery({ ...listTeammatesOptions(), ...PERSISTED })
}
