import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { RosterRowRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Badge, BadgeRow } from '../../components/Badge'
import { Card } from '../../components/Card'
import { useCampusNames } from '../../hooks/campuses'
import { joinDetails } from '../../utils/text'
import { getAccoladeBadge, getRowStatusBadge } from './wording'

export function RosterRowCard({ row }: { row: RosterRowRead }) {
  const { t } = useTranslation()
  const getCampusNames = useCampusNames()
  const rowLabel = t('rosterImport.rowNumber', { number: row.rowNumber })
  const isNew = row.status === 'new'
  // Each is its own text, so that a line does not break inside a phone number.
  const details = [row.status === 'invalid' && row.name && rowLabel, row.email, row.phone]
  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText variant="rowTitle" className="max-w-full">
          {row.name || rowLabel}
        </AppText>
        <Badge {...getRowStatusBadge(row)} />
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        {details.filter(Boolean).map((detail, index) => (
          <AppText key={index} variant="secondary" className="max-w-full">
            {detail}
          </AppText>
        ))}
      </View>
      {isNew && (
        <AppText variant="secondary">
          {joinDetails(t(`roles.${row.role}`), getCampusNames(row.campusIds))}
        </AppText>
      )}
      {isNew && row.accolades.length > 0 && (
        <BadgeRow>
          {row.accolades.map((accolade) => (
            <Badge key={accolade.accoladeId} {...getAccoladeBadge(accolade)} />
          ))}
        </BadgeRow>
      )}
      {row.problems.map(({ code, ...values }, index) => (
        <AppText key={index} variant="label" color="danger">
          {t(`rosterImport.problems.${code}`, values)}
        </AppText>
      ))}
    </Card>
  )
}
