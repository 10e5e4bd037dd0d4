import { useQuery } from '@tanstack/react-query'

import { readOperationsSummaryOptions } from '../api/generated/@tanstack/react-query.gen'

export function useOperationsSummary() {
  // No socket event marks a task that falls due or a phone that registers for push.
  return useQuery({ ...readOperationsSummaryOptions(), refetchOnMount: 'always' })
}
