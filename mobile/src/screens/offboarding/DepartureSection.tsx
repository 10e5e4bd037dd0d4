import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'

export function DepartureSection() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  return (
    <Section title={t('offboarding.section')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="exit" tone="warning" />}
          title={t('offboarding.leaveChurch.title')}
          subtitle={t('offboarding.leaveChurch.summary')}
          onPress={() => navigate('Departure', { kind: 'leaveChurch' })}
        />
        <ListRow
          leading={<IconTile icon="trash" tone="danger" />}
          title={t('offboarding.deleteAccount.title')}
          titleColor="danger"
          subtitle={t('offboarding.deleteAccount.summary')}
          onPress={() => navigate('Departure', { kind: 'deleteAccount' })}
        />
      </RowGroup>
    </Section>
  )
}
