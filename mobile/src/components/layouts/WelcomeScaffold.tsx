import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GUTTER } from '../../theme/tokens'
import { AppText } from '../AppText'
import { BrandMark } from '../BrandMark'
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
  return (
    <View className="flex-1">
      <Backdrop />
      <View className="flex-1" style={{ paddingTop: insets.top }}>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ padding: GUTTER, paddingBottom: insets.bottom + GUTTER }}
        >
          <View className="gap-1 px-2 pb-7 pt-12">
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
