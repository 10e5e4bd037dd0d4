import { useTranslation } from 'react-i18next'

import type { InviteCreate } from '../../api/generated/types.gen'
import { zInviteCreate } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { EMAIL_INPUT, TextField } from '../../components/forms/TextField'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { useCampuses, useCampusOptions } from '../../hooks/campuses'
import { useCreateInvite } from '../../hooks/members'
import { useAppForm, useNewRecordId } from '../../hooks/useAppForm'
import type { ScreenProps } from '../../navigation/types'
import { showSuccessToast } from '../../utils/toasts'
import { RoleAndCampusFields } from './RoleAndCampusFields'

export function InviteScreen({ navigation }: ScreenProps<'Invite'>) {
  const { t } = useTranslation()
  return (
    <QueryGate title={t('members.invite.title')} query={useCampuses()}>
      {() => <InviteForm onInvited={(memberId) => navigation.replace('Member', { memberId })} />}
    </QueryGate>
  )
}

function InviteForm({ onInvited }: { onInvited: (memberId: string) => void }) {
  const { t } = useTranslation()
  const createInvite = useCreateInvite()
  const campusOptions = useCampusOptions()
  const form = useAppForm(zInviteCreate, {
    id: useNewRecordId(),
    name: '',
    email: '',
    phone: '',
    role: 'member',
    campusIds: campusOptions.length === 1 ? [campusOptions[0].value] : [],
  })

  async function sendInvite(body: InviteCreate): Promise<void> {
    const member = await createInvite.submit({ body })
    showSuccessToast(t('members.invite.sent', { email: member.email }))
    onInvited(member.id)
  }

  return (
    <FormScaffold
      title={t('members.invite.title')}
      form={form}
      submitLabel={t('members.invite.send')}
      onSubmit={sendInvite}
    >
      <Card className="gap-5">
        <TextField
          control={form.control}
          name="name"
          label={t('members.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={form.control}
          name="email"
          label={t('members.email')}
          hint={t('members.invite.emailHint')}
          {...EMAIL_INPUT}
        />
        <TextField
          control={form.control}
          name="phone"
          label={t('members.optionalPhone')}
          inputMode="tel"
        />
      </Card>
      <RoleAndCampusFields control={form.control} />
    </FormScaffold>
  )
}
