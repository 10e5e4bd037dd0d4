import { useTranslation } from 'react-i18next'

import type { CandidateRead } from '../../api/generated/types.gen'
import { Avatar } from '../../components/Avatar'
import type { BadgeProps } from '../../components/Badge'
import { IconButton } from '../../components/IconButton'
import { ListRow } from '../../components/ListRow'
import { AccoladeBadges } from '../accolades/AccoladeBadges'
import { describeLastServed } from './dateText'
import { WarningBadges } from './WarningBadges'

interface CandidateRowProps {
  candidate: CandidateRead
  isBusy: boolean
  isDisabled: boolean
  onChoose: () => void
}

/** Leaves out an accolade that has expired, or that a warning already names. */
function listValidAccolades({ accolades, warnings }: CandidateRead): CandidateRead['accolades'] {
  return accolades.filter(
    ({ name, status }) =>
      status !== 'expired' &&
      !warnings.some((warning) => 'accoladeName' in warning && warning.accoladeName === name),
  )
}

export function CandidateRow({ candidate, isBusy, isDisabled, onChoose }: CandidateRowProps) {
  const { t } = useTranslation()
  const badges: (BadgeProps | false)[] = [
    candidate.hasDeclined && { label: t('schedule.candidates.declined'), icon: 'close' },
    !candidate.isOfCampus && { label: t('schedule.candidates.otherCampus'), icon: 'location' },
    !candidate.hasJoined && { label: t('schedule.candidates.notJoined'), icon: 'mail' },
  ]
  return (
    <ListRow
      title={candidate.name}
      subtitle={describeLastServed(candidate.lastServedOn)}
      leading={<Avatar person={candidate} />}
      action={
        <IconButton
          icon="add"
          variant={candidate.isBestFit ? 'primary' : 'surface'}
          accessibilityLabel={t('schedule.candidates.choose', { name: candidate.name })}
          isBusy={isBusy}
          isDisabled={isDisabled}
          requiresConnection
          onPress={onChoose}
        />
      }
    >
      <WarningBadges warnings={candidate.warnings} otherBadges={badges} />
      <AccoladeBadges accolades={listValidAccolades(candidate)} />
    </ListRow>
  )
}
