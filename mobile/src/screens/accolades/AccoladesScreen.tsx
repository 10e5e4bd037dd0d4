import { useTranslation } from 'react-i18next'

import { Card } from '../../components/Card'
import { IconButton } from '../../components/IconButton'
import { IconTile } from '../../components/IconTile'
import { ListScaffold } from '../../components/layouts/ListScaffold'
import { ListRow } from '../../components/ListRow'
import { useAccolades } from '../../hooks/accolades'
import type { ScreenProps } from '../../navigation/types'
import { joinDetails } from '../../utils/text'
import { NoAccoladesView } from './NoAccoladesView'
import { describeValidityPeriod } from './wording'

export function AccoladesScreen({ navigation }: ScreenProps<'Accolades'>) {
  const { t } = useTranslation()
  return (
    <ListScaffold
      title={t('accolades.title')}
      query={useAccolades()}
      actions={
        <IconButton
          icon="add"
          variant="primary"
          accessibilityLabel={t('accolades.add')}
          requiresConnection
          onPress={() => navigation.navigate('AccoladeForm')}
        />
      }
      empty={<NoAccoladesView />}
      renderItem={(accolade) => (
        <Card isFlush>
          <ListRow
            leading={<IconTile icon="ribbon" />}
            title={accolade.name}
            subtitle={joinDetails(
              describeValidityPeriod(accolade.expiresMonths),
              t('accolades.holderCount', { count: accolade.holderCount }),
            )}
            onPress={() => navigation.navigate('AccoladeForm', { accoladeId: accolade.id })}
          />
        </Card>
      )}
    />
  )
}
