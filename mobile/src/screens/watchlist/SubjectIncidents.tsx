import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { IncidentSummaryRead } from '../../api/generated/types.gen'
import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { EmptyCard } from '../../components/states/EmptyView'
import { joinDetails } from '../../utils/text'
import { formatDateTime } from '../../utils/wallTime'

export function SubjectIncidents({ incidents }: { incidents: IncidentSummaryRead[] }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  return (
    <Section title={t('watchlist.incidents')}>
      {incidents.length === 0 ? (
        <EmptyCard message={t('watchlist.noIncidents')} />
      ) : (
        <RowGroup>
          {incidents.map(({ id, displayTitle, number, occurredAt, campusName }) => (
            <ListRow
              key={id}
              leading={<IconTile icon="document-text" tone="danger" />}
              title={displayTitle}
              subtitle={joinDetails(number, occurredAt && formatDateTime(occurredAt), campusName)}
              onPress={() => navigate('Incident', { incidentId: id })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  )
}
