import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { HomeRead, OwnShiftRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Badge } from '../../components/Badge'
import { RowGroup } from '../../components/Card'
import { DateTile } from '../../components/DateTile'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useSchedulePrefetch } from '../../hooks/schedule/calendar'
import { formatWallTime } from '../../utils/wallTime'
import { SubstitutionsSection } from '../substitutions/SubstitutionsSection'
import { ResponseButtons } from './ResponseButtons'

export function NextShiftsSection({ home: { nextShifts } }: { home: HomeRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  useSchedulePrefetch(nextShifts)

  function openSchedule(): void {
    navigate('MainTabs', { screen: 'Schedule' })
  }

  return (
    <>
      <Section
        title={t('schedule.nextShifts.title')}
        action={{
          label: t('tabs.Schedule'),
          accessibilityLabel: t('schedule.nextShifts.openSchedule'),
          onPress: openSchedule,
        }}
      >
        <RowGroup>
          {nextShifts.map((shift) => (
            <OwnShiftRow key={shift.id} shift={shift} />
          ))}
          {nextShifts.length === 0 && (
            <ListRow
              title={t('schedule.nextShifts.emptyTitle')}
              subtitle={t('schedule.nextShifts.emptyMessage')}
              leading={<IconTile icon="calendar-outline" />}
              onPress={openSchedule}
            />
          )}
        </RowGroup>
      </Section>
      <SubstitutionsSection />
    </>
  )
}

function OwnShiftRow({ shift }: { shift: OwnShiftRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const isUnanswered = shift.state === 'assigned'
  return (
    <>
      <ListRow
        title={shift.roleName}
        subtitle={formatWallTime(shift.startsAt, 'EEE h:mm a')}
        leading={<DateTile date={shift.startsAt} />}
        trailing={
          isUnanswered ? (
            <Badge label={t('schedule.ownStates.assigned')} tone="warning" />
          ) : (
            <Badge label={t('schedule.states.accepted')} tone="success" />
          )
        }
        hasChevron={false}
        onPress={() => navigate('Event', { eventId: shift.eventId })}
      >
        <AppText variant="secondary">{shift.campusName}</AppText>
      </ListRow>
      {isUnanswered && (
        <View className="px-4 pb-3">
          <ResponseButtons
            shiftId={shift.id}
            roleName={shift.roleName}
            startsAt={shift.startsAt}
            canAccept
            canDecline
          />
        </View>
      )}
    </>
  )
}
