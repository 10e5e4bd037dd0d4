import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { EmptyView } from '../../components/states/EmptyView'

export function NoAccoladesView() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  return (
    <EmptyView
      icon="ribbon-outline"
      title={t('accolades.emptyTitle')}
      message={t('accolades.emptyMessage')}
      action={{
        label: t('accolades.add'),
        icon: 'add',
        requiresConnection: true,
        onPress: () => navigate('AccoladeForm'),
      }}
    />
  )
}
