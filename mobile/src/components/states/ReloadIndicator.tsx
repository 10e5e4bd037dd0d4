import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { useTheme } from '../../theme/useTheme'

/** Floats over the rows of the previous filter, so that they do not pass for the new result. */
export function ReloadIndicator() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View className="rounded-full border border-control-edge bg-surface p-4">
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.link} />
      </View>
    </View>
  )
}
