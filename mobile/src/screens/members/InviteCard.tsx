import { useTranslation } from 'react-i18next'
import { Share, View } from 'react-native'

import type { InviteRead, MemberRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Button, ButtonRow } from '../../components/Button'
import { Card } from '../../components/Card'
import { Notice } from '../../components/Notice'
import { useResendInvite } from '../../hooks/members'
import { useMembership } from '../../hooks/useMembership'
import { requestConfirmation } from '../../stores/confirmationStore'
import { showErrorToast, showSuccessToast } from '../../utils/toasts'
import { formatDay } from '../../utils/wallTime'
import { isInviteExpired } from './memberStatus'

export function InviteCard({ member, invite }: { member: MemberRead; invite: InviteRead }) {
  const { t } = useTranslation()
  const church = useMembership().church.name
  const resend = useResendInvite()
  const isExpired = isInviteExpired(invite)
  const { email } = member
  const day = formatDay(invite.expiresAt)

  async function resendInvite(): Promise<void> {
    const isConfirmed =
      isExpired ||
      (await requestConfirmation({
        title: t('members.invite.resendTitle'),
        message: t('members.invite.resendMessage'),
        confirmLabel: t('members.invite.resend'),
      }))
    if (isConfirmed && (await resend.perform({ path: { member_id: member.id } }))) {
      showSuccessToast(t('members.invite.sent', { email }))
    }
  }

  function shareCode(): void {
    const message = t('members.invite.shareMessage', { church, email, code: invite.code })
    Share.share({ message }).catch(showErrorToast)
  }

  return (
    <Card className="gap-3">
      {isExpired ? (
        <Notice tone="warning" icon="time" message={t('members.invite.expired', { day })} />
      ) : (
        <>
          <View className="items-center gap-1 rounded-input bg-info-fill p-3">
            <AppText variant="overline" color="info">
              {t('members.invite.code')}
            </AppText>
            <AppText
              selectable
              variant="screenTitle"
              color="info"
              maxFontSizeMultiplier={1.2}
              style={{ letterSpacing: 3 }}
            >
              {invite.code}
            </AppText>
          </View>
          <AppText variant="secondary">
            {t(invite.isMailPending ? 'members.invite.mailPending' : 'members.invite.emailed', {
              email,
              day,
            })}
          </AppText>
        </>
      )}
      <ButtonRow>
        {!isExpired && (
          <Button
            label={t('members.invite.share')}
            icon="share-outline"
            variant="secondary"
            isCompact
            className="grow"
            onPress={shareCode}
          />
        )}
        <Button
          label={t('members.invite.resend')}
          variant={isExpired ? 'primary' : 'secondary'}
          isCompact
          className="grow"
          isBusy={resend.isPending}
          requiresConnection
          onPress={resendInvite}
        />
      </ButtonRow>
    </Card>
  )
}
