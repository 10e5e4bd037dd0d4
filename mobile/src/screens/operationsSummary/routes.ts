import type { ScreenMap } from '../../navigation/types'
import { OperationsSummaryScreen } from './OperationsSummaryScreen'

export type OperationsSummaryRoutes = {
  OperationsSummary: undefined
}

export const operationsSummaryScreens: ScreenMap<OperationsSummaryRoutes> = {
  OperationsSummary: { component: OperationsSummaryScreen, requiredRole: 'leader' },
}
