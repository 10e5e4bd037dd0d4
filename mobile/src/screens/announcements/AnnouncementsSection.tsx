import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { HomeRead } from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useMembership } from '../../hooks/useMembership'
import { AnnouncementCard } from './AnnouncementCard'

export function AnnouncementsSection({ home: { announcements } }: { home: HomeRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { isLeader } = useMembership()
  const seeAllAction = {
    label: t('home.seeAll'),
    accessibilityLabel: t('announcements.seeAll'),
    onPress: () => navigate('Announcements'),
  }

  return (
    <Section
      title={t('announcements.title')}
      action={announcements.length > 0 ? seeAllAction : undefined}
    >
      {announcements.map((announcement) => (
        <AnnouncementCard key={announcement.id} announcement={announcement} />
      ))}
      {announcements.length === 0 && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="megaphone-outline" tone="neutral" />}
            title={t('announcements.emptyTitle')}
            subtitle={t(`announcements.${isLeader ? 'emptyMessageForLeaders' : 'emptyMessage'}`)}
          />
        </RowGroup>
      )}
      {isLeader && (
        <Button
          label={t('announcements.post')}
          variant="secondary"
          icon="megaphone"
          requiresConnection
          onPress={() => navigate('AnnouncementForm')}
        />
      )}
    </Section>
  )
}
