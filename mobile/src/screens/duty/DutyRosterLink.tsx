import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { useDutyRoster } from '../../hooks/duty'

/** For a member who is not serving while others are. */
export function DutyRosterLink() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { data: entries = [] } = useDutyRoster()
  if (entries.length === 0) {
    return null
  }
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="shield-checkmark" tone="success" />}
        title={t('duty.rosterLink')}
        subtitle={t('duty.rosterSummary', {
          checkedInCount: entries.filter((entry) => entry.checkedInAt).length,
          totalCount: entries.length,
        })}
        onPress={() => navigate('OnDuty')}
      />
    </RowGroup>
  )
}
