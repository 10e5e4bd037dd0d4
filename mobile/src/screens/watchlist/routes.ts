import type { ScreenMap } from '../../navigation/types'

export type WatchlistRoutes = {
  Watchlist: { subjectId?: string; incidentId?: string } | undefined
}

export const watchlistScreens: ScreenMap<WatchlistRoutes> = {}
