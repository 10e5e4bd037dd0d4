import type { ScreenMap } from '../../navigation/types'
import { AccoladeFormScreen } from './AccoladeFormScreen'
import { AccoladeGrantScreen } from './AccoladeGrantScreen'
import { AccoladesScreen } from './AccoladesScreen'
import { OwnAccoladesScreen } from './OwnAccoladesScreen'

export type AccoladeRoutes = {
  Accolades: undefined
  AccoladeForm: { accoladeId: string } | undefined
  /** With `accoladeId`, it renews that accolade. */
  AccoladeGrant: { memberId: string; memberName: string; accoladeId?: string }
  OwnAccolades: undefined
}

export const accoladeScreens: ScreenMap<AccoladeRoutes> = {
  Accolades: { component: AccoladesScreen, requiredRole: 'admin' },
  AccoladeForm: { component: AccoladeFormScreen, requiredRole: 'admin' },
  AccoladeGrant: { component: AccoladeGrantScreen, requiredRole: 'admin' },
  OwnAccolades: { component: OwnAccoladesScreen },
}
