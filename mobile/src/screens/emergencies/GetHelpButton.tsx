import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { useCanRaiseEmergency } from '../../hooks/emergencies/queries'

export function GetHelpButton() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  if (!useCanRaiseEmergency()) {
    return null
  }
  return (
    <Button
      label={t('emergencies.getHelp')}
      variant="danger"
      icon="warning"
      className="grow"
      onPress={() => navigate('RaiseEmergency')}
    />
  )
}
