import type { ScreenMap } from '../../navigation/types'

export type OperationsSummaryRoutes = {
  OperationsSummary: undefined
}

export const operationsSummaryScreens: ScreenMap<OperationsSummaryRoutes> = {}
