import { useTranslation } from 'react-i18next'

import { IconButton } from '../../components/IconButton'
import { callPhoneNumber } from '../../utils/phoneCalls'

export function CallPersonButton({ name, phone }: { name: string; phone: string }) {
  const { t } = useTranslation()
  return (
    <IconButton
      icon="call"
      variant="primary"
      accessibilityLabel={t('duty.call', { name })}
      onPress={() => callPhoneNumber(phone)}
    />
  )
}
