import type { ScreenMap } from '../../navigation/types'

export type AutoFillRoutes = {
  AutoFill: undefined
}

export const autoFillScreens: ScreenMap<AutoFillRoutes> = {}
