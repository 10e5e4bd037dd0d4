import { updateChurchMutation } from '../../api/generated/@tanstack/react-query.gen'
import { readReportSharingImpact } from '../../api/generated/sdk.gen'
import type { ChurchRead } from '../../api/generated/types.gen'
import { applyMembershipChange } from '../../services/profile/membership'
import { useApiMutation } from '../useApiMutation'
import { useAppServices } from '../useAppServices'
import { useMembership } from '../useMembership'

export function useUpdateChurch() {
  const { session } = useAppServices()
  const { id } = useMembership()
  return useApiMutation(
    {
      ...updateChurchMutation(),
      // The scope sends quick taps in order, so the last one wins.
      scope: { id: 'church' },
      onSuccess: (church: ChurchRead) => applyMembershipChange(session, { id, church }),
    },
    ['account'],
  )
}

/** Counts, at the moment of asking, what team-wide sharing would expose. */
export function useReadSharingImpact() {
  return useApiMutation(
    { mutationFn: async (_: void) => (await readReportSharingImpact()).data },
    [],
  )
}
