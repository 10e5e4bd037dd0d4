import { useQuery } from '@tanstack/react-query'

import { getResourceTrainingOptions } from '../../api/generated/@tanstack/react-query.gen'

export function useTeamTraining(resourceId: string) {
  return useQuery(getResourceTrainingOptions({ path: { resource_id: resourceId } }))
}
