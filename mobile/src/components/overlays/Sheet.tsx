import { clsx } from 'clsx'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MAX_FIXED_FONT_SCALE, MaxFontScaleContext } from '../../theme/fontScale'
import { AppText } from '../AppText'
import { IconButton } from '../IconButton'
import { KeyboardScrollView } from '../layouts/KeyboardScrollView'
import { ConfirmationHost } from './ConfirmationHost'
import { Overlay } from './Overlay'
import { ToastHost } from './ToastHost'

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean
  title: string
  subtitle?: string
  onClose: () => void
  onDismiss?: () => void
  /** Stays under the title, such as a `SearchField`. */
  header?: ReactNode
  /** Stays at the bottom, such as the main button. */
  footer?: ReactNode
  /** Fills the screen's height and does not scroll: `children` is a list that scrolls itself. */
  hasList?: boolean
}

export function Sheet({
  isVisible,
  title,
  subtitle,
  onClose,
  hasList,
  children,
  ...props
}: SheetProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <Overlay
      isVisible={isVisible}
      accessibilityLabel={title}
      onClose={onClose}
      onDismiss={props.onDismiss}
    >
      <View className="flex-1 bg-scrim" onAccessibilityEscape={onClose}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{ flex: 1 }}
        >
          <View
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            className={clsx(!hasList && 'grow')}
            style={{ minHeight: insets.top + 48 }}
          />
          <View
            className={clsx('rounded-t-sheet bg-surface', hasList ? 'flex-1' : 'shrink')}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-start gap-2 pb-2 pl-4 pr-3.5 pt-3">
              <View className="flex-1 gap-0.5 pt-2.5">
                <AppText
                  role="heading"
                  variant="title"
                  maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                >
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText variant="secondary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                    {subtitle}
                  </AppText>
                ) : null}
              </View>
              <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
            </View>
            {props.header ? <View className="gap-3 px-4 pb-2">{props.header}</View> : null}
            {hasList ? (
              <View className="flex-1">{children}</View>
            ) : (
              <KeyboardScrollView
                className="grow-0"
                contentContainerClassName="gap-4 px-4 pb-4 pt-1"
              >
                {children}
              </KeyboardScrollView>
            )}
            {props.footer ? (
              <View className="gap-2 px-4 pb-4 pt-2">
                <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
                  {props.footer}
                </MaxFontScaleContext>
              </View>
            ) : null}
          </View>
        </KeyboardAvoidingView>
      </View>
      {isVisible && <ConfirmationHost />}
      {isVisible && <ToastHost />}
    </Overlay>
  )
}
