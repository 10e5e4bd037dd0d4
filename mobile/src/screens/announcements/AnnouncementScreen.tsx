import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { AnnouncementRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { Badge } from '../../components/Badge'
import { Button } from '../../components/Button'
import { Card, Divider } from '../../components/Card'
import { IconButton } from '../../components/IconButton'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { ListRow } from '../../components/ListRow'
import { getVisibleData } from '../../components/states/QueryView'
import {
  useAnnouncement,
  useAnnouncementReceipt,
  useDeleteAnnouncement,
} from '../../hooks/announcements'
import type { ScreenProps } from '../../navigation/types'
import { requestConfirmation } from '../../stores/confirmationStore'
import { showSuccessToast } from '../../utils/toasts'
import { formatDateTime } from '../../utils/wallTime'
import { ReceiptsSection } from './ReceiptsSection'

export function AnnouncementScreen({ navigation, route }: ScreenProps<'Announcement'>) {
  const { t } = useTranslation()
  const { announcementId } = route.params
  const query = useAnnouncement(announcementId)
  useAnnouncementReceipt(getVisibleData(query))
  const deleteAnnouncement = useDeleteAnnouncement(() => {
    navigation.goBack()
    showSuccessToast(t('announcements.removed'))
  })

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('announcements.removeTitle'),
      message: t('announcements.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await deleteAnnouncement.perform({ path: { announcement_id: announcementId } })
    }
  }

  return (
    <DetailScaffold
      title={t('announcements.detailTitle')}
      actions={
        getVisibleData(query)?.canEdit && (
          <IconButton
            icon="create-outline"
            accessibilityLabel={t('announcements.edit')}
            requiresConnection
            onPress={() => navigation.navigate('AnnouncementForm', { announcementId })}
          />
        )
      }
      query={query}
    >
      {(announcement) => (
        <>
          <AnnouncementBody announcement={announcement} />
          {announcement.recipients && (
            <ReceiptsSection announcementId={announcementId} recipients={announcement.recipients} />
          )}
          {announcement.canEdit && (
            <Button
              label={t('announcements.remove')}
              variant="danger"
              icon="trash-outline"
              requiresConnection
              isBusy={deleteAnnouncement.isPending}
              onPress={confirmRemoval}
            />
          )}
        </>
      )}
    </DetailScaffold>
  )
}

function AnnouncementBody({ announcement }: { announcement: AnnouncementRead }) {
  const { t } = useTranslation()
  const { author, campusName, editedAt } = announcement
  return (
    <Card className="gap-3">
      <View className="flex-row">
        <Badge label={campusName ?? t('common.allCampuses')} tone="info" icon="megaphone" />
      </View>
      <AppText role="heading" variant="heroTitle" selectable>
        {announcement.title}
      </AppText>
      <View className="-mx-4 -mt-3">
        <ListRow
          leading={<Avatar person={author} size={40} />}
          title={author.name}
          subtitle={formatDateTime(announcement.createdAt)}
        />
        <Divider />
      </View>
      <AppText selectable>{announcement.body}</AppText>
      {editedAt && (
        <AppText variant="caption">
          {t('announcements.edited', { time: formatDateTime(editedAt) })}
        </AppText>
      )}
    </Card>
  )
}
