import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type {
  AssignmentRead,
  AssignmentState,
  EventRead,
  ShiftRead,
} from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { Icon, type IconName } from '../../components/Icon'
import { IconButton } from '../../components/IconButton'
import { ListRow } from '../../components/ListRow'
import { useUnassignMember } from '../../hooks/schedule/assignments'
import { useMembership } from '../../hooks/useMembership'
import { requestConfirmation } from '../../stores/confirmationStore'
import type { Tone } from '../../theme/tokens'
import { formatDay } from '../../utils/wallTime'
import { WarningBadges } from './WarningBadges'

const STATE_STYLES: Record<AssignmentState, { icon: IconName; tone: Tone }> = {
  accepted: { icon: 'checkmark-circle', tone: 'success' },
  assigned: { icon: 'time', tone: 'warning' },
  declined: { icon: 'close-circle', tone: 'danger' },
}

interface AssignmentRowProps {
  event: EventRead
  shift: ShiftRead
  assignment: AssignmentRead
}

export function AssignmentRow({ event, shift, assignment }: AssignmentRowProps) {
  const { t } = useTranslation()
  const membership = useMembership()
  const unassignMember = useUnassignMember()
  const { person, state } = assignment
  const { icon, tone } = STATE_STYLES[state]
  const names = { name: person.name, roleName: shift.roleName, day: formatDay(event.startsAt) }
  const isDeclined = state === 'declined'
  const canUnassign = shift.editScopes.length > 0 && !event.hasEnded && !isDeclined

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('schedule.shift.unassignTitle', names),
      message: t('schedule.shift.unassignMessage', names),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await unassignMember.perform({ path: { shift_id: shift.id, member_id: person.id } })
    }
  }

  return (
    <ListRow
      title={person.id === membership.id ? t('schedule.shift.ownName', names) : person.name}
      leading={<Avatar person={person} size={40} />}
      action={
        canUnassign && (
          <IconButton
            icon="remove-circle-outline"
            variant="plain"
            accessibilityLabel={t('schedule.shift.unassign', names)}
            isBusy={unassignMember.isPending}
            requiresConnection
            onPress={confirmRemoval}
          />
        )
      }
    >
      <View className="flex-row items-center gap-1">
        <Icon name={icon} size={15} color={tone} />
        <AppText variant="secondary" color={tone} className="shrink">
          {t(`schedule.states.${state}`)}
        </AppText>
      </View>
      {!isDeclined && <WarningBadges warnings={assignment.warnings} />}
    </ListRow>
  )
}
