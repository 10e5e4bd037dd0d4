import { clsx } from 'clsx'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { DutyRosterEntryRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { Button } from '../../components/Button'
import { ListRow } from '../../components/ListRow'
import { ActionSheet } from '../../components/overlays/ActionSheet'
import { useCreateCheckIn, useDeleteCheckIn } from '../../hooks/duty'
import { useMembership } from '../../hooks/useMembership'
import { useIsNarrow } from '../../theme/fontScale'
import { callPhoneNumber } from '../../utils/phoneCalls'
import { joinDetails } from '../../utils/text'
import { formatTime, formatTimeRange } from '../../utils/wallTime'
import { CallPersonButton } from './CallPersonButton'

const MIN_INLINE_BUTTON_WIDTH = 350

interface DutyRosterRowProps {
  entry: DutyRosterEntryRead
  showsCampus: boolean
}

export function DutyRosterRow({ entry, showsCampus }: DutyRosterRowProps) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow(MIN_INLINE_BUTTON_WIDTH)
  const createCheckIn = useCreateCheckIn()
  const deleteCheckIn = useDeleteCheckIn()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const { person } = entry
  const phone = useMembership().id === person.id ? null : entry.phone
  const request = { path: { assignment_id: entry.assignmentId } }
  const post = joinDetails(entry.roleName, showsCampus && entry.campusName)
  const checkInButton = entry.canCheckIn && (
    <Button
      label={t('duty.checkIn')}
      accessibilityLabel={t('duty.checkInPerson', { name: person.name })}
      variant="tinted"
      isCompact
      requiresConnection
      className={clsx(isNarrow && 'mt-1.5 self-start')}
      isBusy={createCheckIn.isPending}
      onPress={() => createCheckIn.perform(request)}
    />
  )

  return (
    <>
      <ListRow
        leading={<Avatar person={person} />}
        title={person.name}
        subtitle={post}
        onPress={entry.canUndoCheckIn ? () => setIsMenuOpen(true) : undefined}
        action={
          phone ? <CallPersonButton name={person.name} phone={phone} /> : !isNarrow && checkInButton
        }
      >
        <AppText variant="secondary" color={entry.checkedInAt ? 'success' : 'secondary'}>
          {entry.checkedInAt
            ? t('duty.checkedInAt', { time: formatTime(entry.checkedInAt) })
            : formatTimeRange(entry.startsAt, entry.endsAt)}
        </AppText>
        {isNarrow && checkInButton}
      </ListRow>
      <ActionSheet
        isVisible={isMenuOpen}
        title={person.name}
        subtitle={post}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          phone !== null && {
            label: t('duty.call', { name: person.name }),
            description: phone,
            icon: 'call',
            onPress: () => callPhoneNumber(phone),
          },
          {
            label: t('duty.undo'),
            description: t('duty.undoDescription'),
            icon: 'arrow-undo',
            isDestructive: true,
            onPress: () => deleteCheckIn.perform(request),
          },
        ]}
      />
    </>
  )
}
