import { useTranslation } from 'react-i18next'

import type { HeldAccoladeRead } from '../../api/generated/types.gen'
import { Badge, BadgeRow } from '../../components/Badge'
import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { formatDate } from '../../utils/wallTime'
import { describeExpiry, STATUS_STYLES } from './wording'

interface HeldAccoladeListProps {
  accolades: HeldAccoladeRead[]
  emptyMessage: string
  onSelect?: (accolade: HeldAccoladeRead) => void
}

export function HeldAccoladeList({ accolades, emptyMessage, onSelect }: HeldAccoladeListProps) {
  const { t } = useTranslation()
  return (
    <RowGroup>
      {accolades.map((accolade) => (
        <ListRow
          key={accolade.accoladeId}
          leading={<IconTile icon="ribbon" tone={STATUS_STYLES[accolade.status].tone} />}
          title={accolade.name}
          subtitle={t('accolades.earned', { date: formatDate(accolade.grantedOn) })}
          onPress={onSelect && (() => onSelect(accolade))}
        >
          <BadgeRow>
            <Badge label={describeExpiry(accolade)} {...STATUS_STYLES[accolade.status]} />
          </BadgeRow>
        </ListRow>
      ))}
      {accolades.length === 0 && (
        <ListRow
          leading={<IconTile icon="ribbon-outline" tone="neutral" />}
          title={t('accolades.emptyTitle')}
          subtitle={emptyMessage}
        />
      )}
    </RowGroup>
  )
}
