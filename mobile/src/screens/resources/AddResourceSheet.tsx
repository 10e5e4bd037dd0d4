import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ActionSheet } from '../../components/overlays/ActionSheet'
import { KIND_TILES, RESOURCE_KINDS } from './resourceKinds'

interface AddResourceSheetProps {
  isVisible: boolean
  folder?: string
  onClose: () => void
}

export function AddResourceSheet({ folder, ...sheet }: AddResourceSheetProps) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  return (
    <ActionSheet
      {...sheet}
      title={t('resources.add')}
      actions={RESOURCE_KINDS.map((kind) => ({
        label: t(`resources.kinds.${kind}.add`),
        description: t(`resources.kinds.${kind}.description`),
        icon: KIND_TILES[kind].icon,
        onPress: () => navigate('NewResource', { kind, folder }),
      }))}
    />
  )
}
