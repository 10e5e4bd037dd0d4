import type { ScreenMap } from '../../navigation/types'

export type WatchlistRoutes = {
  Watchlist: { subjectId?: string } | undefined
}

export const watchlistScreens: ScreenMap<WatchlistRoutes> = {}
