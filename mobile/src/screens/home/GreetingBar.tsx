import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { IconButton } from '../../components/IconButton'
import { BarBackground } from '../../components/layouts/BarBackground'
import { useMembership } from '../../hooks/useMembership'
import { useNow } from '../../hooks/useNow'
import { useMaxBarFontScale } from '../../theme/fontScale'
import { getFirstName } from '../../utils/text'

const CLOCK_INTERVAL_MS = 60_000

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) {
    return 'morning'
  }
  return hour < 17 ? 'afternoon' : 'evening'
}

interface GreetingBarProps {
  unreadAlertCount: number
  /** Separates the bar from content that has scrolled up to it. */
  hasBackground: boolean
}

export function GreetingBar({ unreadAlertCount, hasBackground }: GreetingBarProps) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const insets = useSafeAreaInsets()
  const membership = useMembership()
  const maxFontScale = useMaxBarFontScale()
  // The greeting is for the person, so it follows the phone's clock.
  const dayPeriod = getDayPeriod(new Date(useNow(CLOCK_INTERVAL_MS)).getHours())

  return (
    <View className="flex-row items-center gap-3 px-4 pb-2" style={{ paddingTop: insets.top + 10 }}>
      {hasBackground && <BarBackground />}
      <Pressable
        role="button"
        aria-label={t('home.openProfile')}
        onPress={() => navigate('Account')}
        className="active:opacity-70"
      >
        <Avatar person={membership} size={48} />
      </Pressable>
      <View className="flex-1">
        <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>
          {t(`home.greeting.${dayPeriod}`, { name: getFirstName(membership.name) })}
        </AppText>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScale}
        >
          {membership.church.name}
        </AppText>
      </View>
      <IconButton
        icon="notifications-outline"
        badgeCount={unreadAlertCount}
        accessibilityLabel={
          unreadAlertCount > 0
            ? t('alerts.titleWithUnread', { count: unreadAlertCount })
            : t('alerts.title')
        }
        onPress={() => navigate('Alerts')}
      />
    </View>
  )
}
