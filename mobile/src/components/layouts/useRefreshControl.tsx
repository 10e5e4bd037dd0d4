import { useState } from 'react'
import { RefreshControl } from 'react-native'

import { useIsOnline } from '../../stores/connectivityStore'
import { useTheme } from '../../theme/useTheme'

/** A spinner for the user's own pull only, not for a refetch in the background. */
export function useRefreshControl(refetch: () => Promise<unknown>) {
  const { colors } = useTheme()
  const isOnline = useIsOnline()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refresh(): Promise<void> {
    setIsRefreshing(true)
    await refetch()
    setIsRefreshing(false)
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refresh}
      tintColor={colors.link}
      colors={[colors.primary]}
    />
  )
}
