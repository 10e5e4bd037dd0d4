import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'

import type { IncidentSummaryRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { joinDetails } from '../../utils/text'
import { formatDateTime } from '../../utils/wallTime'
import { IncidentCard } from './IncidentCard'
import { getStateBadge } from './labels'

export function ReportRow({ report }: { report: IncidentSummaryRead }) {
  const { navigate } = useNavigation()
  const time = report.occurredAt && formatDateTime(report.occurredAt)
  // `Main Campus` becomes `Main`, so that the details fit on one line.
  const campusName = report.campusName?.replace(/ campus$/i, '')
  return (
    <IncidentCard
      title={report.displayTitle}
      details={joinDetails(report.number, time, campusName)}
      category={report.category}
      severity={report.severity}
      status={getStateBadge(report.state)}
      byline={
        <View className="max-w-full grow flex-row items-center gap-1.5">
          <Avatar person={report.author} size={24} />
          <AppText variant="secondary" className="shrink">
            {report.author.name}
          </AppText>
        </View>
      }
      onPress={() => navigate('Incident', { incidentId: report.id })}
    />
  )
}
