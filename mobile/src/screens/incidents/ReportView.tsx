import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Avatar } from '../../components/Avatar'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { ListRow } from '../../components/ListRow'
import { PhotoGrid } from '../../components/PhotoGrid'
import { Section } from '../../components/Section'
import { getVisibleData } from '../../components/states/QueryView'
import { useReport } from '../../hooks/incidents/reports'
import { formatDateTime } from '../../utils/wallTime'
import { SubjectLinkSection } from '../watchlist/SubjectLinkSection'
import { ExportButton } from './ExportButton'
import { getStateBadge } from './labels'
import { NoteList } from './NoteList'
import { ReportBody } from './ReportBody'
import { ReportStateControl } from './ReportStateControl'

/** A whole screen: the frozen snapshot, then what leaders have added since. */
export function ReportView({ incidentId }: { incidentId: string }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const query = useReport(incidentId)
  const loaded = getVisibleData(query)

  return (
    <DetailScaffold
      title={
        loaded
          ? t('incidents.reportNumber', { number: loaded.snapshot.number })
          : t('incidents.report')
      }
      query={query}
      actions={loaded?.canReview && <ExportButton report={loaded} />}
      footer={
        loaded?.canReview && (
          <Button
            label={t('incidents.addFollowUp')}
            icon="add"
            requiresConnection
            onPress={() => navigate('FollowUpForm', { incidentId })}
          />
        )
      }
    >
      {(report) => (
        <>
          <ReportBody content={report.snapshot} status={getStateBadge(report.state)}>
            <ListRow
              leading={<Avatar person={report.submitter} size={40} />}
              title={report.snapshot.submitterName}
              subtitle={t('incidents.submittedAt', {
                time: formatDateTime(report.snapshot.submittedAt),
              })}
            />
          </ReportBody>
          {report.photos.length > 0 && (
            <Section title={t('incidents.fields.photos')}>
              <Card>
                <PhotoGrid
                  photos={report.photos.flatMap(({ id, url }) => (url ? { id, path: url } : []))}
                />
              </Card>
            </Section>
          )}
          <Section title={t('incidents.followUps')}>
            <NoteList
              notes={report.followUps}
              emptyMessage={t('incidents.noFollowUps')}
              isSelectable
            />
          </Section>
          {report.canReview && (
            <SubjectLinkSection
              incidentId={report.id}
              isLinked={Boolean(report.isLinkedToWatchlist)}
            />
          )}
          <ReportStateControl report={report} />
        </>
      )}
    </DetailScaffold>
  )
}
