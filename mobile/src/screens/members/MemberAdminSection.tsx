import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { MemberRead } from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useCancelInvite } from '../../hooks/members'
import { useReactivateMember } from '../../hooks/offboarding'
import { requestConfirmation } from '../../stores/confirmationStore'
import { useIsOnline } from '../../stores/connectivityStore'
import { showSuccessToast } from '../../utils/toasts'
import { AuditTrailRow } from './AuditTrailRow'

export function MemberAdminSection({ member }: { member: MemberRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const isOnline = useIsOnline()
  const memberId = member.id
  const isOnRoster = member.email !== null
  const hasAuditTrail = member.role !== 'member' && member.status !== 'invited'
  if (!isOnRoster && !hasAuditTrail) {
    return null
  }

  return (
    <Section title={t('members.manage')}>
      <RowGroup>
        {isOnRoster && (
          <ListRow
            leading={<IconTile icon="shield-checkmark" />}
            title={t('members.editTitle')}
            isDisabled={!isOnline}
            onPress={() => navigate('MemberForm', { memberId })}
          />
        )}
        {hasAuditTrail && <AuditTrailRow memberId={memberId} />}
        {member.status === 'active' && (
          <ListRow
            leading={<IconTile icon="person-remove" tone="danger" />}
            title={t('offboarding.deactivation.title')}
            titleColor="danger"
            subtitle={t('members.deactivateDetail')}
            isDisabled={!isOnline}
            onPress={() => navigate('Deactivation', { memberId })}
          />
        )}
      </RowGroup>
      {member.status === 'invited' && <CancelInviteButton member={member} />}
      {member.status === 'deactivated' && isOnRoster && <ReactivateButton member={member} />}
    </Section>
  )
}

function CancelInviteButton({ member }: { member: MemberRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const cancellation = useCancelInvite()

  async function cancelInvite(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('members.invite.cancelTitle', { name: member.name }),
      message: t('members.invite.cancelMessage'),
      confirmLabel: t('members.invite.cancel'),
      cancelLabel: t('members.invite.keep'),
      isDestructive: true,
    })
    if (isConfirmed && (await cancellation.perform({ path: { member_id: member.id } }))) {
      showSuccessToast(t('members.invite.cancelled'))
      navigation.goBack()
    }
  }

  return (
    <Button
      label={t('members.invite.cancel')}
      variant="danger"
      isBusy={cancellation.isPending}
      requiresConnection
      onPress={cancelInvite}
    />
  )
}

function ReactivateButton({ member }: { member: MemberRead }) {
  const { t } = useTranslation()
  const reactivation = useReactivateMember()

  async function reactivateMember(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('members.reactivateTitle', { name: member.name }),
      message: t('members.reactivateMessage', { role: t(`roles.${member.role}`) }),
      confirmLabel: t('members.reactivate'),
    })
    if (isConfirmed && (await reactivation.perform({ path: { member_id: member.id } }))) {
      showSuccessToast(t('members.reactivated', { name: member.name }))
    }
  }

  return (
    <Button
      label={t('members.reactivate')}
      icon="person-add"
      isBusy={reactivation.isPending}
      requiresConnection
      onPress={reactivateMember}
    />
  )
}
