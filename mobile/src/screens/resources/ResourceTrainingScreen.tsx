import { useTranslation } from 'react-i18next'

import type { MemberTrainingRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { ListScaffold } from '../../components/layouts/ListScaffold'
import { ListRow } from '../../components/ListRow'
import { ProgressBar } from '../../components/ProgressBar'
import { useResource, useTeamTraining } from '../../hooks/resources'
import type { ScreenProps } from '../../navigation/types'
import { formatDate } from '../../utils/wallTime'

export function ResourceTrainingScreen({ route }: ScreenProps<'ResourceTraining'>) {
  const { t } = useTranslation()
  const { data: resource } = useResource(route.params.resourceId)
  const query = useTeamTraining(route.params.resourceId)
  const { trained = [], untrained = [] } = query.data ?? {}
  const rows = [...untrained, ...trained].map((row) => ({ ...row, id: row.person.id }))
  const summary = t('resources.trainingSummary', { trained: trained.length, total: rows.length })

  function describeTraining({ state, version, trainedAt }: MemberTrainingRead): string | undefined {
    if (state === 'untrained' || !trainedAt) {
      return undefined
    }
    return t(`resources.memberTraining.${state}`, { version, date: formatDate(trainedAt) })
  }

  return (
    <ListScaffold
      title={t('resources.trainingTitle')}
      query={{ ...query, data: query.data && rows }}
      header={
        rows.length > 0 && (
          <Card className="gap-2">
            <AppText variant="title">{resource?.title}</AppText>
            <AppText color="secondary">{summary}</AppText>
            <ProgressBar fraction={trained.length / rows.length} accessibilityLabel={summary} />
          </Card>
        )
      }
      getSectionTitle={({ state }) =>
        t(state === 'trained' ? 'resources.trained' : 'resources.untrained')
      }
      renderItem={(row) => (
        <Card isFlush>
          <ListRow
            title={row.person.name}
            subtitle={describeTraining(row)}
            leading={<Avatar person={row.person} size={40} />}
            trailing={
              row.state === 'trained' && <Icon name="checkmark-circle" size={24} color="success" />
            }
          />
        </Card>
      )}
      empty={null}
    />
  )
}
