import { useQuery } from '@tanstack/react-query'

import {
  acceptShiftMutation,
  assignMemberMutation,
  declineShiftMutation,
  listShiftCandidatesOptions,
  unassignMemberMutation,
} from '../../api/generated/@tanstack/react-query.gen'
import { useApiMutation } from '../useApiMutation'

export function useShiftCandidates(shiftId: string) {
  // Warnings depend on the current date, so each opening of the picker refetches.
  return useQuery({ ...listShiftCandidatesOptions({ path: { shift_id: shiftId } }), staleTime: 0 })
}

export function useAssignMember() {
  return useApiMutation(assignMemberMutation(), ['schedule'])
}

export function useUnassignMember() {
  return useApiMutation(unassignMemberMutation(), ['schedule'])
}

export function useAcceptShift() {
  return useApiMutation(acceptShiftMutation(), ['schedule'])
}

export function useDeclineShift() {
  return useApiMutation(declineShiftMutation(), ['schedule'])
}
