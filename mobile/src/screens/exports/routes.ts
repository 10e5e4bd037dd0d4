import type { ScreenMap } from '../../navigation/types'

export type ExportRoutes = {
  Exports: undefined
}

export const exportScreens: ScreenMap<ExportRoutes> = {}
