import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { MemberRead } from '../../api/generated/types.gen'
import { zInviteCreate } from '../../api/generated/zod.gen'
import { Avatar } from '../../components/Avatar'
import { RowGroup } from '../../components/Card'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { ListRow } from '../../components/ListRow'
import { useMember, useUpdateMember } from '../../hooks/members'
import { useRecordForm } from '../../hooks/useAppForm'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { requestConfirmation } from '../../stores/confirmationStore'
import { showSuccessToast } from '../../utils/toasts'
import { RoleAndCampusFields, type RoleAndCampuses } from './RoleAndCampusFields'

const SCHEMA = zInviteCreate.pick({ role: true, campusIds: true })

export function MemberFormScreen({ route }: ScreenProps<'MemberForm'>) {
  const { t } = useTranslation()
  return (
    <QueryGate title={t('members.editTitle')} query={useMember(route.params.memberId)}>
      {(member) => <MemberForm member={member} />}
    </QueryGate>
  )
}

function MemberForm({ member }: { member: MemberRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isSelf = useMembership().id === member.id
  const updateMember = useUpdateMember()
  const form = useRecordForm(SCHEMA, { role: member.role, campusIds: member.campusIds })

  function confirmOwnDemotion(): Promise<boolean> {
    return requestConfirmation({
      title: t('members.stepDownTitle'),
      message: t('members.stepDownMessage'),
      confirmLabel: t('members.stepDown'),
      isDestructive: true,
    })
  }

  async function saveMember({ role, campusIds }: RoleAndCampuses): Promise<void> {
    if (isSelf && role !== 'admin' && !(await confirmOwnDemotion())) {
      return
    }
    // An untouched role is left out, so that it cannot undo another admin's demotion.
    const isRoleChanged = role !== form.formState.defaultValues?.role
    const body = { role: isRoleChanged ? role : undefined, campusIds }
    await updateMember.submit({ path: { member_id: member.id }, body })
    showSuccessToast(t('members.saved'))
    navigation.goBack()
  }

  return (
    <FormScaffold
      title={t('members.editTitle')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveMember}
    >
      <RowGroup>
        <ListRow
          leading={<Avatar person={member} />}
          title={member.name}
          subtitle={member.email ?? undefined}
        />
      </RowGroup>
      <RoleAndCampusFields control={form.control} savedCampusIds={member.campusIds} />
    </FormScaffold>
  )
}
