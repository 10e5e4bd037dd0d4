import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { MemberRead } from '../../api/generated/types.gen'
import { Avatar } from '../../components/Avatar'
import { Button } from '../../components/Button'
import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { useMember } from '../../hooks/members'
import { useDeactivateMember, useDeactivationImpact } from '../../hooks/offboarding'
import type { ScreenProps } from '../../navigation/types'
import { getFirstName } from '../../utils/text'
import { showSuccessToast } from '../../utils/toasts'
import { AuditTrailRow } from '../members/AuditTrailRow'
import { ImpactSections } from './ImpactSections'

export function DeactivationScreen({ route }: ScreenProps<'Deactivation'>) {
  const { t } = useTranslation()
  return (
    <QueryGate title={t('offboarding.deactivation.title')} query={useMember(route.params.memberId)}>
      {(member) => <DeactivationPreview member={member} />}
    </QueryGate>
  )
}

function DeactivationPreview({ member }: { member: MemberRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useDeactivationImpact(member.id)
  const deactivation = useDeactivateMember()
  const { name } = member

  async function deactivateMember(): Promise<void> {
    if (await deactivation.perform({ path: { member_id: member.id } })) {
      showSuccessToast(t('offboarding.deactivation.done', { name }))
      navigation.goBack()
    }
  }

  return (
    <DetailScaffold
      title={t('offboarding.deactivation.title')}
      query={query}
      footer={
        query.data?.requiresHandover === false && (
          <Button
            label={t('offboarding.deactivation.confirm', { name: getFirstName(name) })}
            variant="danger"
            isBusy={deactivation.isPending}
            requiresConnection
            onPress={deactivateMember}
          />
        )
      }
    >
      {(impact) => (
        <>
          {impact.requiresHandover && (
            <Notice tone="warning" message={t('offboarding.deactivation.handover', { name })} />
          )}
          <RowGroup>
            <ListRow
              leading={<Avatar person={member} />}
              title={name}
              subtitle={t('offboarding.deactivation.intro')}
            />
            {impact.hasAuditTrail && <AuditTrailRow memberId={member.id} />}
          </RowGroup>
          <ImpactSections impact={impact}>
            <ListRow
              leading={<IconTile icon="lock-closed" tone="danger" />}
              title={t('offboarding.deactivation.access')}
              subtitle={t('offboarding.deactivation.accessDetail')}
            />
          </ImpactSections>
        </>
      )}
    </DetailScaffold>
  )
}
