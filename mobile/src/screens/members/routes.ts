import type { ScreenMap } from '../../navigation/types'
import { DeactivationScreen } from '../offboarding/DeactivationScreen'
import { DepartureScreen } from '../offboarding/DepartureScreen'
import { InviteScreen } from './InviteScreen'
import { MemberFormScreen } from './MemberFormScreen'
import { MemberScreen } from './MemberScreen'
import { MembersScreen } from './MembersScreen'

export type MemberRoutes = {
  Members: undefined
  Member: { memberId: string }
  MemberForm: { memberId: string }
  Invite: undefined
  Deactivation: { memberId: string }
  Departure: { kind: 'leaveChurch' | 'deleteAccount' }
}

export const memberScreens: ScreenMap<MemberRoutes> = {
  Members: { component: MembersScreen, requiredRole: 'leader' },
  Member: { component: MemberScreen, requiredRole: 'leader' },
  MemberForm: { component: MemberFormScreen, requiredRole: 'admin' },
  Invite: { component: InviteScreen, requiredRole: 'admin' },
  Deactivation: { component: DeactivationScreen, requiredRole: 'admin' },
  Departure: { component: DepartureScreen },
}
