import type { ScreenMap } from '../../navigation/types'
import { AutoFillScreen } from './AutoFillScreen'

export type AutoFillRoutes = {
  AutoFill: undefined
}

export const autoFillScreens: ScreenMap<AutoFillRoutes> = {
  AutoFill: { component: AutoFillScreen, requiredRole: 'leader' },
}
