import { useTranslation } from 'react-i18next'

import { IconButton } from '../../components/IconButton'
import { ListScaffold } from '../../components/layouts/ListScaffold'
import { EmptyView } from '../../components/states/EmptyView'
import { useAnnouncements } from '../../hooks/announcements'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { AnnouncementCard } from './AnnouncementCard'

export function AnnouncementsScreen({ navigation }: ScreenProps<'Announcements'>) {
  const { t } = useTranslation()
  const { isLeader } = useMembership()
  const openForm = () => navigation.navigate('AnnouncementForm')

  return (
    <ListScaffold
      title={t('announcements.title')}
      actions={
        isLeader && (
          <IconButton
            icon="add"
            variant="primary"
            accessibilityLabel={t('announcements.post')}
            requiresConnection
            onPress={openForm}
          />
        )
      }
      query={useAnnouncements()}
      renderItem={(announcement) => <AnnouncementCard announcement={announcement} />}
      empty={
        <EmptyView
          icon="megaphone-outline"
          title={t('announcements.emptyTitle')}
          message={t(`announcements.${isLeader ? 'emptyMessageForLeaders' : 'emptyMessage'}`)}
          action={
            isLeader && {
              label: t('announcements.post'),
              requiresConnection: true,
              onPress: openForm,
            }
          }
        />
      }
    />
  )
}
