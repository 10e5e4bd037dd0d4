import { clsx } from 'clsx'
import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsNarrow } from '../../theme/fontScale'
import { GUTTER } from '../../theme/tokens'
import { AppText } from '../AppText'
import { BrandMark } from '../BrandMark'
import { Card } from '../Card'
import { Backdrop } from './Backdrop'

// Keeps the hint and the button under the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 150

/** The layout of the screens before a church: the mark, a heading and a card. */
export function WelcomeScaffold({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle: string }>) {
  const insets = useSafeAreaInsets()
  const isNarrow = useIsNarrow()
  return (
    <View className="flex-1">
      <Backdrop />
      <View className="flex-1" style={{ paddingTop: insets.top }}>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ padding: GUTTER, paddingBottom: insets.bottom + GUTTER }}
        >
          <View className={clsx('gap-1', isNarrow ? 'pb-4' : 'px-2 pb-7 pt-12')}>
            <BrandMark />
            <AppText role="heading" variant="screenTitle" className="pt-3 text-center">
              {title}
            </AppText>
            <AppText color="secondary" className="text-center">
              {subtitle}
            </AppText>
          </View>
          <View className="gap-3">{children}</View>
        </KeyboardAwareScrollView>
      </View>
    </View>
  )
}

/** The card that holds the screen's form. */
export function WelcomeCard({ children }: PropsWithChildren) {
  const isNarrow = useIsNarrow()
  return (
    <Card isFlush className={clsx('gap-4', isNarrow ? 'p-4' : 'p-6')}>
      {children}
    </Card>
  )
}
