import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { useWatchlistLock } from '../../hooks/watchlist/lock'
import { WatchlistCover } from './WatchlistCover'

/** Unmounts a screen, with its queries and modals, unless the watchlist is revealed. */
export function WatchlistGate({ children }: PropsWithChildren) {
  const { isRevealed } = useWatchlistLock()
  return (
    <View className="flex-1">
      {isRevealed && children}
      <WatchlistCover />
    </View>
  )
}
