import { useNavigation } from '@react-navigation/native'
import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { AnnouncementRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { Badge } from '../../components/Badge'
import { Card } from '../../components/Card'
import { useIsNarrow } from '../../theme/fontScale'
import { joinDetails } from '../../utils/text'
import { formatRelativeDate } from '../../utils/wallTime'

export function AnnouncementCard({ announcement }: { announcement: AnnouncementRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const isNarrow = useIsNarrow()
  const { id, author, createdAt, campusName } = announcement
  return (
    <Card className="gap-1" onPress={() => navigate('Announcement', { announcementId: id })}>
      <View className={clsx('items-start gap-2', !isNarrow && 'flex-row')}>
        <AppText variant="rowTitle" className={isNarrow ? 'max-w-full' : 'flex-1'}>
          {announcement.title}
        </AppText>
        {!announcement.isRead && <Badge label={t('alerts.unread')} tone="info" />}
      </View>
      <AppText variant="secondary" numberOfLines={2}>
        {announcement.body}
      </AppText>
      <View className="flex-row items-center gap-2 pt-1.5">
        {!isNarrow && <Avatar person={author} size={26} />}
        <AppText variant="caption" className="flex-1">
          {joinDetails(author.name, formatRelativeDate(createdAt), campusName)}
        </AppText>
      </View>
    </Card>
  )
}
