import type { ScreenMap } from '../../navigation/types'
import { WatchlistStack } from './WatchlistStack'

export type WatchlistRoutes = {
  /** Opens the list, the entry `subjectId`, or the link of the report or draft `incidentId`. */
  Watchlist: { subjectId?: string; incidentId?: string } | undefined
}

export const watchlistScreens: ScreenMap<WatchlistRoutes> = {
  Watchlist: { component: WatchlistStack, requiredRole: 'leader' },
}
