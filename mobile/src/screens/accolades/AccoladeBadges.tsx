import type { HeldAccoladeRead } from '../../api/generated/types.gen'
import { Badge, BadgeRow } from '../../components/Badge'
import { describeHeldAccolade, STATUS_STYLES } from './wording'

export function AccoladeBadges({ accolades }: { accolades: HeldAccoladeRead[] }) {
  if (accolades.length === 0) {
    return null
  }
  return (
    <BadgeRow>
      {accolades.map((accolade) => (
        <Badge
          key={accolade.accoladeId}
          label={describeHeldAccolade(accolade)}
          {...STATUS_STYLES[accolade.status]}
        />
      ))}
    </BadgeRow>
  )
}
