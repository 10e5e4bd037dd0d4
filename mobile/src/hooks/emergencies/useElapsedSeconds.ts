import { useState } from 'react'

import { useNow } from '../useNow'

/** Counts from `timestamp`, or from the first render if the phone's clock is behind it. */
export function useElapsedSeconds(timestamp: string): number {
  const now = useNow(1000)
  const [firstRenderTime] = useState(now)
  return Math.floor((now - Math.min(Date.parse(timestamp), firstRenderTime)) / 1000)
}
