import type { ScreenMap } from '../../navigation/types'
import { OnDutyScreen } from './OnDutyScreen'

export type DutyRoutes = {
  OnDuty: undefined
}

export const dutyScreens: ScreenMap<DutyRoutes> = {
  OnDuty: { component: OnDutyScreen },
}
