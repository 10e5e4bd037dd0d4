import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { IconButton } from '../../components/IconButton'
import { useIsNarrow } from '../../theme/fontScale'

const MIN_WIDTH_FOR_LABEL = 345

/** Shows its label wherever the app bar has room for it. */
export function AutoFillButton() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_LABEL)
  const buttonProps = {
    icon: 'sparkles-outline',
    accessibilityLabel: t('schedule.autoFill'),
    requiresConnection: true,
    onPress: () => navigate('AutoFill'),
  } as const
  return isNarrow ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button {...buttonProps} label={t('autoFill.title')} variant="link" isCompact />
  )
}
