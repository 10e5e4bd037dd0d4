import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { DateTile } from '../../components/DateTile'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useHome } from '../../hooks/home'
import { formatTimeRange, formatWallTime } from '../../utils/wallTime'
import { RequestPanel } from './RequestPanel'

const GROUPS = ['available', 'own'] as const

export function SubstitutionsSection() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const requests = useHome().data?.substitutionRequests
  const entries = GROUPS.flatMap(
    (group) => requests?.[group].map((request) => ({ request, group })) ?? [],
  )
  if (entries.length === 0) {
    return null
  }
  return (
    <Section title={t('substitutions.title')}>
      {entries.map(({ request, group }) => (
        <Card key={request.id} isFlush>
          <ListRow
            leading={<DateTile date={request.startsAt} />}
            title={request.roleName}
            subtitle={`${formatWallTime(request.startsAt, 'EEE')} ${formatTimeRange(request.startsAt, request.endsAt)}`}
            onPress={() => navigate('Event', { eventId: request.eventId })}
          >
            <AppText variant="secondary">{request.campusName}</AppText>
          </ListRow>
          <View className="px-4 pb-4">
            <RequestPanel request={request} group={group} />
          </View>
        </Card>
      ))}
    </Section>
  )
}
