import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { HeldAccoladeRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Badge } from '../../components/Badge'
import { Card, RowGroup } from '../../components/Card'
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
  if (accolades.length === 0) {
    return (
      <Card className="flex-row items-center gap-3">
        <IconTile icon="ribbon-outline" tone="neutral" />
        <AppText color="secondary" className="flex-1">
          {emptyMessage}
        </AppText>
      </Card>
    )
  }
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
          <View className="flex-row pt-1">
            <Badge label={describeExpiry(accolade)} {...STATUS_STYLES[accolade.status]} />
          </View>
        </ListRow>
      ))}
    </RowGroup>
  )
}
