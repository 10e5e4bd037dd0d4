import type { ScreenMap } from '../../navigation/types'
import { ExportsScreen } from './ExportsScreen'

export type ExportRoutes = {
  Exports: undefined
}

export const exportScreens: ScreenMap<ExportRoutes> = {
  Exports: { component: ExportsScreen, requiredRole: 'admin' },
}
