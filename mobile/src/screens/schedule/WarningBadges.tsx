import { Badge, type BadgeProps, BadgeRow } from '../../components/Badge'
import { type AssignmentWarning, describeWarning } from './warnings'

const WARNING_STYLES: Record<AssignmentWarning['kind'], Omit<BadgeProps, 'label'>> = {
  missing_accolade: { tone: 'danger', icon: 'alert-circle' },
  expired_accolade: { tone: 'danger', icon: 'alert-circle' },
  unavailable: { tone: 'warning', icon: 'airplane' },
  overlapping_shift: { tone: 'warning', icon: 'time' },
  off_week: { tone: 'warning', icon: 'calendar' },
  monthly_maximum: { tone: 'warning', icon: 'calendar' },
}

interface WarningBadgesProps {
  warnings: AssignmentWarning[]
  /** Shown after the warnings. False entries are left out. */
  otherBadges?: (BadgeProps | false)[]
}

export function WarningBadges({ warnings, otherBadges = [] }: WarningBadgesProps) {
  const badges = [
    ...warnings.map((warning) => ({
      label: describeWarning(warning),
      ...WARNING_STYLES[warning.kind],
    })),
    ...otherBadges.filter((badge) => badge !== false),
  ]
  if (badges.length === 0) {
    return null
  }
  return (
    <BadgeRow>
      {badges.map((badge, index) => (
        <Badge key={index} {...badge} />
      ))}
    </BadgeRow>
  )
}
