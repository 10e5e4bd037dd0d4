import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { HeldAccoladeRead, MemberRead } from '../../api/generated/types.gen'
import { ActionSheet } from '../../components/overlays/ActionSheet'
import { Section } from '../../components/Section'
import { useRevokeAccolade } from '../../hooks/accolades'
import { useMembership } from '../../hooks/useMembership'
import { requestConfirmation } from '../../stores/confirmationStore'
import { useIsOnline } from '../../stores/connectivityStore'
import { showSuccessToast } from '../../utils/toasts'
import { HeldAccoladeList } from './HeldAccoladeList'
import { describeExpiry } from './wording'

export function MemberAccoladesSection({ member }: { member: MemberRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { isAdmin } = useMembership()
  const isOnline = useIsOnline()
  const revokeAccolade = useRevokeAccolade()
  const [selected, setSelected] = useState<HeldAccoladeRead>()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const canEdit = isAdmin && isOnline && member.status !== 'deactivated'

  function openGrantForm(accoladeId?: string): void {
    navigate('AccoladeGrant', { memberId: member.id, memberName: member.name, accoladeId })
  }

  function openSheet(accolade: HeldAccoladeRead): void {
    setSelected(accolade)
    setIsSheetOpen(true)
  }

  async function confirmRevocation({ accoladeId, name }: HeldAccoladeRead): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('accolades.grant.revokeTitle', { name }),
      message: t('accolades.grant.revokeMessage', { member: member.name }),
      confirmLabel: t('accolades.grant.revoke'),
      isDestructive: true,
    })
    const path = { member_id: member.id, accolade_id: accoladeId }
    if (isConfirmed && (await revokeAccolade.perform({ path }))) {
      showSuccessToast(t('accolades.grant.revoked', { name }))
    }
  }

  const grantAction = {
    label: t('accolades.grant.action'),
    accessibilityLabel: t('accolades.grant.title'),
    onPress: openGrantForm,
  }
  return (
    <Section title={t('accolades.title')} action={canEdit ? grantAction : undefined}>
      <HeldAccoladeList
        accolades={member.accolades}
        emptyMessage={t('accolades.memberEmpty')}
        onSelect={canEdit ? openSheet : undefined}
      />
      {selected && (
        <ActionSheet
          isVisible={isSheetOpen}
          title={selected.name}
          subtitle={describeExpiry(selected)}
          onClose={() => setIsSheetOpen(false)}
          actions={[
            {
              label: t('accolades.grant.renew'),
              description: t('accolades.grant.renewDescription'),
              icon: 'refresh',
              onPress: () => openGrantForm(selected.accoladeId),
            },
            {
              label: t('accolades.grant.revoke'),
              icon: 'remove-circle',
              isDestructive: true,
              onPress: () => confirmRevocation(selected),
            },
          ]}
        />
      )}
    </Section>
  )
}
