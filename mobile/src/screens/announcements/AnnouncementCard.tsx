import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { AnnouncementRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { Badge } from '../../components/Badge'
import { Card } from '../../components/Card'
import { joinDetails } from '../../utils/text'
import { formatRelativeDate } from '../../utils/wallTime'

export function AnnouncementCard({ announcement }: { announcement: AnnouncementRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { id, author, createdAt, campusName } = announcement
  return (
    <Card className="gap-1" onPress={() => navigate('Announcement', { announcementId: id })}>
      <View className="flex-row items-start gap-2">
        <AppText variant="rowTitle" className="flex-1">
          {announcement.title}
        </AppText>
        {!announcement.isRead && <Badge label={t('alerts.unread')} tone="info" />}
      </View>
      <AppText variant="secondary" numberOfLines={2}>
        {announcement.body}
      </AppText>
      <View className="flex-row items-center gap-2 pt-1.5">
        <Avatar person={author} size={26} />
        <AppText variant="caption" className="flex-1">
          {joinDetails(author.name, formatRelativeDate(createdAt), campusName)}
        </AppText>
      </View>
    </Card>
  )
}
