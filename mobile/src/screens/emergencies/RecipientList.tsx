import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { EmergencyRead, EmergencyRecipientRead } from '../../api/generated/types.gen'
import { Avatar } from '../../components/Avatar'
import { Badge, BadgeRow } from '../../components/Badge'
import { Button } from '../../components/Button'
import { RowGroup } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { listResponders } from '../../services/emergencies/recipients'
import { useIsNarrow } from '../../theme/fontScale'

const INITIAL_ROW_COUNT = 4
// The rows are not virtualized, and an escalation can reach hundreds of people.
const PAGE_SIZE = 50
const MIN_TRAILING_BADGE_WIDTH = 350
const STATE_TONES = {
  responding: 'success',
  acknowledged: 'neutral',
  seen: 'info',
  unseen: 'warning',
} as const

/** Responders come first, and are never collapsed. */
export function RecipientList({ emergency }: { emergency: EmergencyRead }) {
  const { t } = useTranslation()
  const [minRowCount, setMinRowCount] = useState(INITIAL_ROW_COUNT)
  const { recipients, seenCount } = emergency
  if (recipients.length === 0) {
    return null
  }
  const rowCount = Math.max(minRowCount, listResponders(emergency).length)
  const nextPageSize = Math.min(PAGE_SIZE, recipients.length - rowCount)

  return (
    <Section title={t('emergencies.seenBy', { seenCount, totalCount: recipients.length })}>
      <RowGroup>
        {recipients.slice(0, rowCount).map((recipient) => (
          <RecipientRow key={recipient.person.id} recipient={recipient} />
        ))}
        {nextPageSize > 0 && (
          <Button
            label={t('emergencies.showMore', { count: nextPageSize })}
            variant="link"
            isCompact
            onPress={() => setMinRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  )
}

/** A responder's accolades take the row's full width, because a person can hold many. */
function RecipientRow({ recipient }: { recipient: EmergencyRecipientRead }) {
  const { t } = useTranslation()
  const { person, roleName, accoladeNames } = recipient
  const state = recipient.response ?? (recipient.seenAt ? 'seen' : 'unseen')
  const isNarrow = useIsNarrow(MIN_TRAILING_BADGE_WIDTH)
  const badge = (
    <Badge label={t(`emergencies.recipientStates.${state}`)} tone={STATE_TONES[state]} />
  )
  return (
    <View>
      <ListRow
        leading={<Avatar person={person} />}
        title={person.name}
        subtitle={roleName ?? undefined}
        trailing={!isNarrow && badge}
      >
        {isNarrow && <BadgeRow>{badge}</BadgeRow>}
      </ListRow>
      {state === 'responding' && accoladeNames.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5 px-4 pb-3">
          {accoladeNames.map((name) => (
            <Badge key={name} label={name} tone="info" icon="ribbon" />
          ))}
        </View>
      )}
    </View>
  )
}
