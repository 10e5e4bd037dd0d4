import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'

import { MAX_FIXED_FONT_SCALE } from '../../theme/fontScale'
import type { Tone } from '../../theme/tokens'
import { useTheme } from '../../theme/useTheme'
import { AppText } from '../AppText'
import type { IconName } from '../Icon'
import { IconTile } from '../IconTile'

interface ToastCardProps {
  tone: Tone
  icon: IconName
  toast: ToastConfigParams<unknown>
}

function ToastCard({ tone, icon, toast }: ToastCardProps) {
  const { colors } = useTheme()
  if (!toast.isVisible) {
    return null
  }
  return (
    <View role="alert" className="w-full px-4">
      <Pressable
        role="button"
        onPress={() => {
          toast.hide()
          toast.onPress()
        }}
        className="flex-row items-center gap-3 rounded-card border border-control-edge bg-surface p-3"
        style={{ boxShadow: `0 8px 24px -8px ${colors.scrim}` }}
      >
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <AppText variant="rowTitle" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {toast.text1}
          </AppText>
          {toast.text2 ? (
            <AppText
              variant="secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {toast.text2}
            </AppText>
          ) : null}
        </View>
      </Pressable>
    </View>
  )
}

const TOAST_RENDERERS: ToastConfig = {
  success: (toast) => <ToastCard tone="success" icon="checkmark-circle" toast={toast} />,
  error: (toast) => <ToastCard tone="danger" icon="alert-circle" toast={toast} />,
  info: (toast) => <ToastCard tone="info" icon="notifications" toast={toast} />,
}

// Clears the app bar, so that a toast never covers the back button.
const TOP_OFFSET = 72

export function ToastHost() {
  const insets = useSafeAreaInsets()
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + TOP_OFFSET} />
}
