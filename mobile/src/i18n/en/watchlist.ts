export const watchlist = {}

export const watchlistErrors = {}
