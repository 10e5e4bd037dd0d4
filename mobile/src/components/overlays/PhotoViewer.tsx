import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '../IconButton'
import { RemoteImage } from '../RemoteImage'
import { Overlay } from './Overlay'
import { ToastHost } from './ToastHost'

interface PhotoViewerProps {
  /** As `RemoteImage` takes it. Null closes the viewer. */
  path: string | null
  cachePolicy?: 'none' | 'memory' | 'memory-disk'
  onClose: () => void
}

const MAX_SCALE = 5
const DOUBLE_TAP_SCALE = 2.5

export function PhotoViewer({ path, cachePolicy = 'memory', onClose }: PhotoViewerProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <Overlay isVisible={path !== null} accessibilityLabel={t('photos.photo')} onClose={onClose}>
      <View className="flex-1 overflow-hidden bg-black" onAccessibilityEscape={onClose}>
        {path && <ZoomablePhoto path={path} cachePolicy={cachePolicy} />}
        <View className="absolute right-3 rounded-full bg-scrim" style={{ top: insets.top + 12 }}>
          <IconButton
            icon="close"
            variant="onDark"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
        </View>
      </View>
      {path !== null && <ToastHost />}
    </Overlay>
  )
}

function ZoomablePhoto({
  path,
  cachePolicy,
}: Pick<PhotoViewerProps, 'cachePolicy'> & { path: string }) {
  const { t } = useTranslation()
  const scale = useSharedValue(1)
  const offset = useSharedValue({ x: 0, y: 0 })

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))
  })
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { x, y } = offset.get()
    offset.set(scale.get() > 1 ? { x: x + changeX, y: y + changeY } : { x: 0, y: 0 })
  })
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)
      offset.set({ x: 0, y: 0 })
    })
  const style = useAnimatedStyle(() => ({
    flex: 1,
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }))

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <Animated.View style={style}>
          <RemoteImage
            path={path}
            cachePolicy={cachePolicy}
            accessibilityLabel={t('photos.photo')}
            contentFit="contain"
            style={{ flex: 1 }}
          />
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  )
}
