import { useTranslation } from 'react-i18next'

import type { ProposedShiftRead, SkippedAssignmentRead } from '../../api/generated/types.gen'
import { Avatar } from '../../components/Avatar'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { WarningBadges } from '../schedule/WarningBadges'
import { describeShift } from './wording'

interface SkippedAssignmentCardProps {
  item: SkippedAssignmentRead
  shift: ProposedShiftRead | undefined
  isBusy: boolean
  isDisabled: boolean
  onOverride: () => void
}

export function SkippedAssignmentCard({
  item: { person, reason, warnings, canOverride },
  shift,
  onOverride,
  ...buttonState
}: SkippedAssignmentCardProps) {
  const { t } = useTranslation()
  const shiftLabel = shift && describeShift(shift)
  return (
    <Card isFlush className="mb-2.5">
      <ListRow leading={<Avatar person={person} />} title={person.name} subtitle={shiftLabel}>
        <WarningBadges
          warnings={warnings}
          otherBadges={[reason !== 'warnings' && { label: t(`autoFill.skipReasons.${reason}`) }]}
        />
      </ListRow>
      {canOverride && (
        <Button
          label={t('autoFill.result.override')}
          accessibilityLabel={t('autoFill.result.overrideLabel', {
            name: person.name,
            shift: shiftLabel,
          })}
          variant="tinted"
          isCompact
          requiresConnection
          className="mx-4 mb-4"
          onPress={onOverride}
          {...buttonState}
        />
      )}
    </Card>
  )
}
