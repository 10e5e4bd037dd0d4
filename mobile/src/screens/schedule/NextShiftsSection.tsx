import { useNavigation } from '@react-navigation/native'
import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { HomeRead, OwnShiftRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Badge } from '../../components/Badge'
import { RowGroup } from '../../components/Card'
import { DateTile } from '../../components/DateTile'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useSchedulePrefetch } from '../../hooks/schedule/calendar'
import { useIsNarrow } from '../../theme/fontScale'
import { joinDetails } from '../../utils/text'
import { SubstitutionsSection } from '../substitutions/SubstitutionsSection'
import { formatWeekdayTime } from './dateText'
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
  const isNarrow = useIsNarrow()
  const isUnanswered = shift.state === 'assigned'
  return (
    <>
      <Pressable
        role="button"
        onPress={() => navigate('Event', { eventId: shift.eventId })}
        className={clsx(
          'min-h-16 px-4 py-3 active:opacity-60',
          isNarrow ? 'items-start gap-2' : 'flex-row items-center gap-3',
        )}
      >
        <DateTile date={shift.startsAt} />
        {/* The badge shares the title's line, which leaves the details the full width. */}
        <View className={clsx('gap-0.5', isNarrow ? 'self-stretch' : 'flex-1')}>
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
            <AppText variant="rowTitle" className="shrink grow">
              {shift.roleName}
            </AppText>
            {isUnanswered ? (
              <Badge label={t('schedule.ownStates.assigned')} tone="warning" />
            ) : (
              <Badge label={t('schedule.states.accepted')} tone="success" />
            )}
          </View>
          <AppText variant="secondary">
            {joinDetails(formatWeekdayTime(shift.startsAt), shift.campusName)}
          </AppText>
        </View>
      </Pressable>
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
