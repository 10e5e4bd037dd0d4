import type { ScreenMap } from '../../navigation/types'

export type MemberRoutes = {
  Members: undefined
  Member: { memberId: string }
  Invite: undefined
}

export const memberScreens: ScreenMap<MemberRoutes> = {}
