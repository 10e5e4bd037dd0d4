import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import { type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useMaxBarFontScale } from '../../theme/fontScale'
import { AppText } from '../AppText'
import { IconButton } from '../IconButton'
import { BarBackground } from './BarBackground'

interface AppBarProps {
  title: string
  actions?: ReactNode
}

/** A large title on a tab, and a back button with a smaller title on a pushed screen. */
export function AppBar({ title, actions }: AppBarProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const maxFontScale = useMaxBarFontScale()
  const isTab = use(BottomTabBarHeightContext) !== undefined
  return (
    <View className="border-b border-card-edge" style={{ paddingTop: insets.top }}>
      <BarBackground />
      <View className="min-h-[68px] flex-row items-center gap-1.5 px-3.5 py-2">
        {!isTab && (
          <IconButton
            icon="chevron-back"
            accessibilityLabel={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <AppText
          role="heading"
          variant={isTab ? 'screenTitle' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScale}
          className="flex-1 px-1"
        >
          {title}
        </AppText>
        {actions}
      </View>
    </View>
  )
}
