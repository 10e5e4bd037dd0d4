import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '../../components/Avatar'
import { Card } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { ProgressBar } from '../../components/ProgressBar'
import { joinDetails } from '../../utils/text'
import { type DraftLoad, getShiftCount } from './draft'

export function LoadRow({ load, maxShiftCount }: { load: DraftLoad; maxShiftCount: number }) {
  const { t } = useTranslation()
  const { person, newCount, totalCount } = load
  return (
    <Card isFlush>
      <ListRow
        leading={<Avatar person={person} />}
        title={person.name}
        subtitle={joinDetails(
          t('autoFill.proposal.newCount', { count: newCount }),
          totalCount === undefined
            ? t('autoFill.proposal.otherCampus')
            : t('autoFill.proposal.totalCount', { count: totalCount }),
          !person.hasJoined && t('autoFill.proposal.notJoined'),
        )}
      >
        <View className="pt-1.5">
          <ProgressBar
            fraction={getShiftCount(load) / maxShiftCount}
            accessibilityLabel={t('autoFill.proposal.loadLabel', { name: person.name })}
          />
        </View>
      </ListRow>
    </Card>
  )
}
