import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { RosterColumnRead } from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { getColumnName } from './wording'

const MAX_NAMED_COLUMN_COUNT = 6

export function IgnoredColumnsNotice({ columns }: { columns: RosterColumnRead[] }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const names = columns
    .filter(({ field, sampleValues }) => field === 'ignored' && sampleValues.length > 0)
    .map(getColumnName)
  if (names.length === 0) {
    return null
  }
  const ellipsis = names.length > MAX_NAMED_COLUMN_COUNT ? '…' : ''
  const shownNames = names.slice(0, MAX_NAMED_COLUMN_COUNT).join(', ') + ellipsis
  return (
    <Notice message={t('rosterImport.ignoredColumns', { columns: shownNames })}>
      <Button
        label={t('rosterImport.addAccolade')}
        variant="secondary"
        isCompact
        onPress={() => navigate('Accolades')}
      />
    </Notice>
  )
}
