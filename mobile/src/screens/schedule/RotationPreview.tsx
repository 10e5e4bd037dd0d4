import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { RotationTurnRead, RotationUpdate } from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { RowGroup } from '../../components/Card'
import { DateTile } from '../../components/DateTile'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { QueryView } from '../../components/states/QueryView'
import { useRotationPreview } from '../../hooks/schedule/rotations'
import { WarningBadges } from './WarningBadges'

const TURNS_PER_PAGE = 8

interface RotationPreviewProps {
  shiftId: string
  rotation: RotationUpdate
}

export function RotationPreview({ shiftId, rotation }: RotationPreviewProps) {
  const { t } = useTranslation()
  const query = useRotationPreview(shiftId, rotation)
  const [shownCount, setShownCount] = useState(TURNS_PER_PAGE)
  return (
    <Section title={t('schedule.rotation.preview')}>
      <QueryView query={query}>
        {(turns) => (
          <RowGroup>
            {turns.slice(0, shownCount).map((turn) => (
              <TurnRow key={`${turn.shiftId} ${turn.person.id}`} turn={turn} />
            ))}
            {turns.length > shownCount && (
              <Button
                label={t('schedule.rotation.showMore')}
                variant="link"
                onPress={() => setShownCount(shownCount + TURNS_PER_PAGE)}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  )
}

function TurnRow({ turn: { person, outcome, startsAt, warnings } }: { turn: RotationTurnRead }) {
  const { t } = useTranslation()
  return (
    <ListRow
      title={person.name}
      subtitle={outcome === 'assigned' ? undefined : t(`schedule.rotation.outcomes.${outcome}`)}
      leading={<DateTile date={startsAt} />}
    >
      {outcome === 'has_warnings' && <WarningBadges warnings={warnings} />}
    </ListRow>
  )
}
