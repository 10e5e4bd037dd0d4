import type { ComponentProps } from 'react'
import type { FieldValues } from 'react-hook-form'
import { View } from 'react-native'

import { FormScaffold } from '../../components/layouts/FormScaffold'
import { useWatchlistLock } from '../../hooks/watchlist/lock'
import { WatchlistCover } from './WatchlistCover'

/** Keeps typed text out of the keyboard's learned words and the system's autofill store. */
export const PRIVATE_INPUT = {
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
} as const

/** Unmounts the fields unless the watchlist is revealed. The values and the leave prompt stay. */
export function WatchlistFormScaffold<Input extends FieldValues, Output>({
  children,
  ...props
}: ComponentProps<typeof FormScaffold<Input, Output>>) {
  const { isRevealed } = useWatchlistLock()
  return (
    <View className="flex-1">
      <View style={{ flex: 1, display: isRevealed ? 'flex' : 'none' }}>
        <FormScaffold {...props}>{isRevealed && children}</FormScaffold>
      </View>
      <WatchlistCover />
    </View>
  )
}
