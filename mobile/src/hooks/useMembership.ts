import { createContext, use } from 'react'

import type { OwnMembershipRead } from '../api/generated/types.gen'

export const MembershipContext = createContext<OwnMembershipRead | null>(null)

export interface Membership extends OwnMembershipRead {
  /** True for admins too. */
  isLeader: boolean
  isAdmin: boolean
}

/** The signed-in member and their church. */
export function useMembership(): Membership {
  const membership = use(MembershipContext)
  if (!membership) {
    throw new Error('useMembership must be called inside MainStack.')
  }
  return {
    ...membership,
    isLeader: membership.role !== 'member',
    isAdmin: membership.role === 'admin',
  }
}
