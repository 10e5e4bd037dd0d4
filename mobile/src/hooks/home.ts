import { useQuery } from '@tanstack/react-query'

import { readHomeOptions } from '../api/generated/@tanstack/react-query.gen'
import { PERSISTED } from '../services/queryPersistence'

export function useHome() {
  return useQuery({ ...readHomeOptions(), ...PERSISTED })
}
