import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useIsOnline } from '../../stores/connectivityStore'
import { MAX_FIXED_FONT_SCALE } from '../../theme/fontScale'
import { AppText } from '../AppText'
import { Icon } from '../Icon'

export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation()
  if (useIsOnline()) {
    return null
  }
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-warning-fill px-4 py-2"
    >
      <Icon name="cloud-offline" size={18} color="warning" />
      <AppText
        variant="label"
        color="warning"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        className="shrink"
      >
        {message ?? t('states.offlineBanner')}
      </AppText>
    </View>
  )
}
