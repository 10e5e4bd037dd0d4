import { useQuery } from '@tanstack/react-query'

import { readResourceTrainingOptions } from '../../api/generated/@tanstack/react-query.gen'

export function useTeamTraining(resourceId: string) {
  return useQuery(readResourceTrainingOptions({ path: { resource_id: resourceId } }))
}
