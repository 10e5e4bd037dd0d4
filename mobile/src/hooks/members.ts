import { useInfiniteQuery, useQuery } from '@tanstack/react-query'

import {
  cancelInviteMutation,
  createInviteMutation,
  listMembersInfiniteOptions,
  readMemberOptions,
  resendInviteMutation,
  updateMemberMutation,
} from '../api/generated/@tanstack/react-query.gen'
import type { MemberRead, MembershipStatus } from '../api/generated/types.gen'
import { buildPagingOptions } from './paging'
import { useApiMutation } from './useApiMutation'

/** Without `status`, lists active and invited members. */
export function useMembers(search: string, status: MembershipStatus | undefined) {
  return useInfiniteQuery({
    ...listMembersInfiniteOptions({ query: { search, status } }),
    ...buildPagingOptions<MemberRead>(),
  })
}

export function useMember(memberId: string) {
  return useQuery(readMemberOptions({ path: { member_id: memberId } }))
}

export function useUpdateMember() {
  return useApiMutation(updateMemberMutation(), ['members'])
}

export function useCreateInvite() {
  return useApiMutation(createInviteMutation(), ['members'])
}

export function useResendInvite() {
  return useApiMutation(resendInviteMutation(), ['members'])
}

export function useCancelInvite() {
  return useApiMutation(cancelInviteMutation(), ['members', 'schedule', 'tasks'])
}
