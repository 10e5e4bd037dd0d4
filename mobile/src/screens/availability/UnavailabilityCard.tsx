import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { UnavailabilityRead } from '../../api/generated/types.gen'
import { Card } from '../../components/Card'
import { IconButton } from '../../components/IconButton'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { useDeleteUnavailability } from '../../hooks/availability'
import { requestConfirmation } from '../../stores/confirmationStore'
import { formatDateRange } from '../schedule/dateText'
import { ShiftRow } from '../schedule/ShiftRow'
import { countRangeDays } from './dateRange'

export function UnavailabilityCard({ unavailability }: { unavailability: UnavailabilityRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const deleteUnavailability = useDeleteUnavailability()
  const { id, startsOn, endsOn, conflictingShifts } = unavailability
  const dates = formatDateRange(startsOn, endsOn)

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('availability.away.removeTitle', { dates }),
      message: t('availability.away.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await deleteUnavailability.perform({ path: { unavailability_id: id } })
    }
  }

  return (
    <Card isFlush>
      <ListRow
        leading={<IconTile icon="airplane" />}
        title={dates}
        subtitle={t('availability.away.dayCount', { count: countRangeDays(unavailability) })}
        action={
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('availability.away.removeLabel', { dates })}
            requiresConnection
            isBusy={deleteUnavailability.isPending}
            onPress={confirmRemoval}
          />
        }
      />
      {conflictingShifts.length > 0 && (
        <View className="px-4">
          <Notice
            tone="warning"
            message={t('availability.away.conflict', { count: conflictingShifts.length })}
          />
        </View>
      )}
      {conflictingShifts.map((shift) => (
        <ShiftRow
          key={shift.id}
          shift={shift}
          onPress={() => navigate('Event', { eventId: shift.eventId })}
        />
      ))}
    </Card>
  )
}
