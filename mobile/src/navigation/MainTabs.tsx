import {
  type BottomTabBarProps,
  BottomTabBarHeightCallbackContext,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs'
import { use } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { AppText } from '../components/AppText'
import { CountBadge } from '../components/CountBadge'
import { Icon } from '../components/Icon'
import { BarBackground } from '../components/layouts/BarBackground'
import { useUnreadMessageCount } from '../hooks/chat/useUnreadMessageCount'
import { ChannelsScreen } from '../screens/chat/ChannelsScreen'
import { HomeScreen } from '../screens/home/HomeScreen'
import { MenuScreen } from '../screens/menu/MenuScreen'
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen'
import { TaskBoardScreen } from '../screens/tasks/TaskBoardScreen'
import { useMaxBarFontScale } from '../theme/fontScale'
import type { TabRoutes } from './types'

const Tab = createBottomTabNavigator<TabRoutes>()

const TAB_ICONS = {
  Home: 'home',
  Schedule: 'calendar',
  Tasks: 'checkbox',
  Chat: 'chatbubbles',
  More: 'menu',
} as const

export function MainTabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Schedule" component={ScheduleScreen} />
      <Tab.Screen name="Tasks" component={TaskBoardScreen} />
      <Tab.Screen name="Chat" component={ChannelsScreen} />
      <Tab.Screen name="More" component={MenuScreen} />
    </Tab.Navigator>
  )
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation()
  const reportHeight = use(BottomTabBarHeightCallbackContext)
  const maxFontScale = useMaxBarFontScale()
  const unreadCount = useUnreadMessageCount()
  return (
    <View
      className="absolute inset-x-0 bottom-0"
      style={{ paddingBottom: insets.bottom }}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <BarBackground isTabBar />
      <View role="tablist" className="flex-row px-1">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes
          const title = t(`tabs.${name}`)
          const isSelected = index === state.index
          const color = isSelected ? 'link' : 'secondary'
          const badgeCount = name === 'Chat' ? unreadCount : 0
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={badgeCount ? t('tabs.withUnread', { title, count: badgeCount }) : title}
              onPress={() => navigation.navigate(name)}
              className="min-h-16 flex-1 items-center justify-center gap-0.5 py-2 active:opacity-60"
            >
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={25}
                color={color}
              />
              <AppText
                variant="badge"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale}
              >
                {title}
              </AppText>
              {badgeCount > 0 && (
                <View className="absolute left-1/2 top-1 ml-1">
                  <CountBadge count={badgeCount} />
                </View>
              )}
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}
