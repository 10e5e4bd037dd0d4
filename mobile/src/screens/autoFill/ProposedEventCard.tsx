import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { Button } from '../../components/Button'
import { RowGroup } from '../../components/Card'
import { DateTile } from '../../components/DateTile'
import { Icon } from '../../components/Icon'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { useIsNarrow } from '../../theme/fontScale'
import { joinDetails } from '../../utils/text'
import { formatWeekdayTime } from '../schedule/dateText'
import { countUnfilledSlots, type DraftEvent, type DraftShift, type DraftSlot } from './draft'
import { describeShift } from './wording'

interface SlotSelectionProps {
  onSelectSlot: (slot: DraftSlot) => void
}

export function ProposedEventCard({
  event,
  onSelectSlot,
}: SlotSelectionProps & { event: DraftEvent }) {
  const [{ eventTitle, campusName, startsAt }] = event.shifts
  return (
    <RowGroup>
      <ListRow
        leading={<DateTile date={startsAt} />}
        title={eventTitle}
        subtitle={joinDetails(formatWeekdayTime(startsAt), campusName)}
      />
      {event.shifts.map((shift, index) => (
        // An index key lets the list reuse these views when it recycles the card.
        <ShiftSlots key={index} shift={shift} onSelectSlot={onSelectSlot} />
      ))}
    </RowGroup>
  )
}

function ShiftSlots({ shift, onSelectSlot }: SlotSelectionProps & { shift: DraftShift }) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const unfilledCount = countUnfilledSlots(shift)
  const shiftLabel = describeShift(shift)
  return (
    <View className="gap-1 px-4 py-2.5">
      <AppText variant="label" color="secondary">
        {shift.roleName}
      </AppText>
      <View className="flex-row flex-wrap gap-x-2">
        {shift.people.map((person) => (
          <Pressable
            key={person.id}
            role="button"
            aria-label={t('autoFill.proposal.personLabel', {
              name: person.name,
              shift: shiftLabel,
            })}
            onPress={() => onSelectSlot({ shift, person })}
            className="max-w-full py-1 active:opacity-70"
          >
            <View
              className={clsx(
                'min-h-10 flex-row items-center gap-1.5 rounded-card bg-neutral-fill py-1.5 pr-2.5',
                isNarrow ? 'pl-3' : 'pl-1.5',
              )}
            >
              {!isNarrow && <Avatar person={person} size={28} />}
              <AppText variant="label" className="shrink">
                {person.hasJoined
                  ? person.name
                  : t('autoFill.proposal.invitedName', { name: person.name })}
              </AppText>
              <Icon
                name={person.override ? 'warning' : 'chevron-down'}
                size={14}
                color={person.override ? 'warning' : 'secondary'}
              />
            </View>
          </Pressable>
        ))}
      </View>
      {unfilledCount > 0 && (
        <View className="py-1">
          <Notice
            tone="warning"
            message={`${t('autoFill.proposal.openCount', { count: unfilledCount })}. ${t(`autoFill.unfilledReasons.${shift.unfilledReason ?? 'removed'}`)}`}
          >
            <Button
              label={t('autoFill.proposal.choose')}
              accessibilityLabel={t('autoFill.proposal.chooseLabel', { shift: shiftLabel })}
              variant="secondary"
              icon="person-add"
              isCompact
              requiresConnection
              onPress={() => onSelectSlot({ shift })}
            />
          </Notice>
        </View>
      )}
    </View>
  )
}
