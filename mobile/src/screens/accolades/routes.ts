import type { ScreenMap } from '../../navigation/types'

export type AccoladeRoutes = {
  Accolades: undefined
  OwnAccolades: undefined
}

export const accoladeScreens: ScreenMap<AccoladeRoutes> = {}
