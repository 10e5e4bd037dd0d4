import type { ScreenMap } from '../../navigation/types'

export type DutyRoutes = {
  OnDuty: undefined
}

export const dutyScreens: ScreenMap<DutyRoutes> = {}
