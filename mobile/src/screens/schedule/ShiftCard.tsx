import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { EventRead, ShiftRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Badge } from '../../components/Badge'
import { Card, Divider } from '../../components/Card'
import { Notice } from '../../components/Notice'
import { getFirstName, joinDetails } from '../../utils/text'
import { ShiftSubstitution } from '../substitutions/ShiftSubstitution'
import { AssignButton } from './AssignButton'
import { AssignmentRow } from './AssignmentRow'
import { ResponseButtons } from './ResponseButtons'
import { ShiftMenu } from './ShiftMenu'
import { describeRequirements } from './slotText'
import { describeWarning } from './warnings'

interface ShiftCardProps {
  event: EventRead
  shift: ShiftRead
}

function SlotBadge({ shift }: { shift: ShiftRead }) {
  const { t } = useTranslation()
  if (shift.isFull) {
    return <Badge label={t('schedule.slots.full')} tone="success" icon="checkmark" />
  }
  return shift.openCount > 0 ? (
    <Badge label={t('schedule.slots.open', { count: shift.openCount })} tone="warning" />
  ) : null
}

/** Says why a shift that the user might expect to accept has no button for it. */
function AcceptanceNotice({ shift }: { shift: ShiftRead }) {
  const { t } = useTranslation()
  if (shift.myState === 'assigned' && shift.isFull) {
    return <Notice message={t('schedule.response.filledByOthers')} />
  }
  const isSignUpRefused = shift.openCount > 0 && !shift.canAccept && !shift.canDecline
  if (!isSignUpRefused || shift.canAssign) {
    return null
  }
  const reasons = shift.myWarnings.map(describeWarning).join('. ')
  return <Notice tone="neutral" message={t('schedule.response.cannotSignUp', { reasons })} />
}

export function ShiftCard({ event, shift }: ShiftCardProps) {
  const { t } = useTranslation()
  return (
    <Card isFlush>
      <View className="flex-row items-center py-3 pl-4 pr-3">
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <AppText role="heading" variant="section" className="shrink">
              {shift.roleName}
            </AppText>
            {!event.hasEnded && <SlotBadge shift={shift} />}
          </View>
          <AppText variant="secondary">
            {joinDetails(
              t('schedule.slots.accepted', {
                acceptedCount: shift.acceptedCount,
                count: shift.slotCount,
              }),
              describeRequirements(shift.requiredAccolades.map(({ name }) => name)),
            )}
          </AppText>
          {shift.rotation && (
            <AppText variant="secondary" numberOfLines={2}>
              {t('schedule.rotation.summary', {
                names: shift.rotation.people.map(({ name }) => getFirstName(name)).join(', '),
              })}
            </AppText>
          )}
        </View>
        {shift.editScopes.length > 0 && <ShiftMenu event={event} shift={shift} />}
      </View>
      {shift.assignments.length > 0 && <Divider />}
      {shift.assignments.map((assignment) => (
        <AssignmentRow key={assignment.id} event={event} shift={shift} assignment={assignment} />
      ))}
      {!event.hasEnded && (
        <View className="gap-2 px-4 pb-3">
          <AcceptanceNotice shift={shift} />
          <ResponseButtons
            shiftId={shift.id}
            roleName={shift.roleName}
            startsAt={event.startsAt}
            canAccept={shift.canAccept}
            canDecline={shift.canDecline}
            signUpWarnings={shift.myWarnings}
          />
          <ShiftSubstitution shift={shift} />
          <AssignButton shift={shift} />
        </View>
      )}
    </Card>
  )
}
