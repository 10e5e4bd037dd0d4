import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'

export function AuditTrailRow({ memberId }: { memberId: string }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  return (
    <ListRow
      leading={<IconTile icon="time" tone="neutral" />}
      title={t('members.auditTrail')}
      subtitle={t('members.auditTrailDetail')}
      onPress={() => navigate('AuditLog', { actorId: memberId })}
    />
  )
}
