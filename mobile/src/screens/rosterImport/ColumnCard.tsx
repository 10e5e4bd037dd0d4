import type { RosterColumnRead } from '../../api/generated/types.gen'
import { Badge, BadgeRow } from '../../components/Badge'
import { Card } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { describeTarget, getColumnName } from './wording'

export function ColumnCard({ column, onPress }: { column: RosterColumnRead; onPress: () => void }) {
  const isIgnored = column.field === 'ignored'
  return (
    <Card isFlush>
      <ListRow
        title={getColumnName(column)}
        subtitle={column.sampleValues.join(', ')}
        subtitleLineCount={1}
        onPress={onPress}
      >
        <BadgeRow>
          <Badge
            label={describeTarget(column, column.accoladeName)}
            tone={isIgnored ? 'neutral' : 'info'}
            icon={isIgnored ? 'remove' : 'arrow-forward'}
          />
        </BadgeRow>
      </ListRow>
    </Card>
  )
}
