import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { useDutyRoster } from '../../hooks/duty'

/** Opens the roster for a member who is not serving. */
export function DutyRosterLink() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { data: entries } = useDutyRoster()
  const totalCount = entries?.length ?? 0
  const checkedInCount = entries?.filter((entry) => entry.checkedInAt).length ?? 0
  const summary =
    totalCount > 0 ? t('duty.rosterSummary', { checkedInCount, totalCount }) : t('duty.noShift')
  return (
    <RowGroup>
      <ListRow
        leading={
          <IconTile icon="shield-checkmark" tone={checkedInCount > 0 ? 'success' : 'neutral'} />
        }
        title={t('duty.rosterLink')}
        subtitle={entries && summary}
        onPress={() => navigate('OnDuty')}
      />
    </RowGroup>
  )
}
