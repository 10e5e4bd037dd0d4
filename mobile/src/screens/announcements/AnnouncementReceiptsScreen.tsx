import { useTranslation } from 'react-i18next'

import { Avatar } from '../../components/Avatar'
import { Card } from '../../components/Card'
import { ListScaffold } from '../../components/layouts/ListScaffold'
import { ListRow } from '../../components/ListRow'
import { SegmentedControl } from '../../components/SegmentedControl'
import { EmptyView } from '../../components/states/EmptyView'
import { useAnnouncement } from '../../hooks/announcements'
import type { ScreenProps } from '../../navigation/types'
import { formatDateTime } from '../../utils/wallTime'
import { groupRecipients, RECEIPT_STATES } from './receipts'

export function AnnouncementReceiptsScreen({
  navigation,
  route,
}: ScreenProps<'AnnouncementReceipts'>) {
  const { t } = useTranslation()
  const { announcementId, state } = route.params
  const { data, error, isPaused, refetch } = useAnnouncement(announcementId)
  const groups = data?.recipients ? groupRecipients(data.recipients) : undefined

  return (
    <ListScaffold
      title={t('announcements.receipts.title')}
      query={{ data: groups?.[state], error, isPaused, refetch }}
      header={
        <SegmentedControl
          segments={RECEIPT_STATES.map((value) => ({
            value,
            label: t(`announcements.receipts.${value}`),
            count: groups?.[value].length,
          }))}
          value={state}
          onChange={(value) => navigation.setParams({ state: value })}
        />
      }
      renderItem={({ readAt, ...person }) => (
        <Card isFlush>
          <ListRow
            leading={<Avatar person={person} />}
            title={person.name}
            subtitle={readAt ? formatDateTime(readAt) : undefined}
          />
        </Card>
      )}
      empty={
        <EmptyView
          icon={state === 'read' ? 'eye-off-outline' : 'checkmark-done'}
          tone={state === 'read' ? 'neutral' : 'success'}
          title={t(`announcements.receipts.${state}EmptyTitle`)}
          message={t(`announcements.receipts.${state}EmptyMessage`)}
        />
      }
    />
  )
}
