import { useTranslation } from 'react-i18next'

import { zInviteAccept } from '../../api/generated/zod.gen'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { SubmitButton } from '../../components/forms/SubmitButton'
import { TextField } from '../../components/forms/TextField'
import { IconTile } from '../../components/IconTile'
import { WelcomeCard, WelcomeScaffold } from '../../components/layouts/WelcomeScaffold'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { useDeleteAccount } from '../../hooks/offboarding'
import { useAcceptInvite, useSignOut } from '../../hooks/session'
import { useAppForm } from '../../hooks/useAppForm'
import type { ScreenProps } from '../../navigation/types'
import { useSessionStore } from '../../stores/sessionStore'

export function JoinChurchScreen({ navigation }: ScreenProps<'JoinChurch'>) {
  const { t } = useTranslation()
  const account = useSessionStore((state) => state.account)
  const form = useAppForm(zInviteAccept, { code: '' })
  const acceptInvite = useAcceptInvite()
  const signOut = useSignOut()
  const accountDeletion = useDeleteAccount()

  return (
    <WelcomeScaffold
      title={t('onboarding.joinTitle')}
      subtitle={t('onboarding.joinSubtitle', { email: account?.email })}
    >
      {account?.isDeactivated && <Notice tone="warning" message={t('onboarding.deactivated')} />}
      <WelcomeCard>
        <TextField
          control={form.control}
          name="code"
          label={t('onboarding.inviteCode')}
          hint={t('onboarding.inviteCodeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          isCode
        />
        <SubmitButton
          form={form}
          label={t('onboarding.join')}
          onSubmit={(body) => acceptInvite.submit({ body })}
        />
      </WelcomeCard>
      <Card isFlush>
        <ListRow
          leading={<IconTile icon="business" />}
          title={t('onboarding.createPrompt')}
          subtitle={t('onboarding.createPromptDetail')}
          onPress={() => navigation.navigate('CreateChurch')}
        />
      </Card>
      <Button label={t('signIn.signOut')} variant="secondary" isCompact onPress={signOut} />
      <Button
        label={t('offboarding.deleteAccount.title')}
        variant="secondary"
        isCompact
        isBusy={accountDeletion.isPending}
        onPress={accountDeletion.depart}
      />
    </WelcomeScaffold>
  )
}
