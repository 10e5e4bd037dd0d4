import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { type PropsWithChildren, type ReactNode, use } from 'react'
import { View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MAX_FIXED_FONT_SCALE, MaxFontScaleContext } from '../../theme/fontScale'
import { GUTTER } from '../../theme/tokens'
import { OfflineBanner } from '../states/OfflineBanner'
import { AppBar } from './AppBar'
import { Backdrop } from './Backdrop'

export interface ScreenFrameProps {
  title: string
  /** `IconButton`s at the end of the app bar. */
  actions?: ReactNode
  /** Replaces the app bar. It must pad for the top inset itself. */
  appBar?: ReactNode
  /** A bar that stays at the bottom, above the keyboard. */
  footer?: ReactNode
  offlineMessage?: string
}

/** The height of the tab bar or the home indicator, whichever is at the bottom of this screen. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets()
  return use(BottomTabBarHeightContext) ?? insets.bottom
}

/** The padding of a screen's scrolling content. */
export function useContentPadding(hasFooter: boolean) {
  const bottomInset = useBottomInset()
  return { padding: GUTTER, paddingBottom: GUTTER + (hasFooter ? 0 : bottomInset + GUTTER) }
}

/** What every screen has: the backdrop, the app bar, the offline banner and room for the keyboard. */
export function ScreenFrame({
  title,
  actions,
  appBar,
  footer,
  offlineMessage,
  children,
}: PropsWithChildren<ScreenFrameProps>) {
  const bottomInset = useBottomInset()
  return (
    <View className="flex-1">
      <Backdrop />
      {/* The keyboard covers the bottom inset, so the content rises by that much less. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={{ flex: 1 }}
      >
        {appBar ?? <AppBar title={title} actions={actions} />}
        <OfflineBanner message={offlineMessage} />
        <View className="flex-1">{children}</View>
        {footer ? (
          <View
            className="gap-2 border-t border-card-edge bg-card px-4 pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
          >
            <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  )
}
