import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { FollowUpRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { RowGroup } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { formatDateTime } from '../../utils/wallTime'

export function FollowUpsSection({ followUps }: { followUps: FollowUpRead[] }) {
  const { t } = useTranslation()
  return (
    <Section title={t('incidents.followUps')}>
      <RowGroup>
        {followUps.length === 0 && (
          <AppText color="secondary" className="p-4">
            {t('incidents.noFollowUps')}
          </AppText>
        )}
        {followUps.map(({ id, author, body, createdAt }) => (
          <View key={id}>
            <ListRow
              leading={<Avatar person={author} size={40} />}
              title={author.name}
              subtitle={formatDateTime(createdAt)}
            />
            <AppText selectable className="px-4 pb-4">
              {body}
            </AppText>
          </View>
        ))}
      </RowGroup>
    </Section>
  )
}
