import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { RosterRowRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Badge } from '../../components/Badge'
import { Card } from '../../components/Card'
import { useCampusNames } from '../../hooks/campuses'
import { joinDetails } from '../../utils/text'
import { getAccoladeBadge, getRowStatusBadge } from './wording'

export function RosterRowCard({ row }: { row: RosterRowRead }) {
  const { t } = useTranslation()
  const getCampusNames = useCampusNames()
  const rowLabel = t('rosterImport.rowNumber', { number: row.rowNumber })
  const isNew = row.status === 'new'
  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText variant="rowTitle" className="shrink">
          {row.name || rowLabel}
        </AppText>
        <Badge {...getRowStatusBadge(row)} />
      </View>
      <AppText variant="secondary">
        {joinDetails(row.status === 'invalid' && row.name && rowLabel, row.email, row.phone)}
      </AppText>
      {isNew && (
        <AppText variant="secondary">
          {joinDetails(t(`roles.${row.role}`), getCampusNames(row.campusIds))}
        </AppText>
      )}
      {isNew && row.accolades.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          {row.accolades.map((accolade) => (
            <Badge key={accolade.accoladeId} {...getAccoladeBadge(accolade)} />
          ))}
        </View>
      )}
      {row.problems.map(({ code, ...values }, index) => (
        <AppText key={index} variant="label" color="danger">
          {t(`rosterImport.problems.${code}`, values)}
        </AppText>
      ))}
    </Card>
  )
}
