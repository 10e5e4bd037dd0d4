import { t } from 'i18next'

import type { InviteRead, MemberRead } from '../../api/generated/types.gen'
import type { BadgeProps } from '../../components/Badge'

export function isInviteExpired(invite: InviteRead): boolean {
  return new Date(invite.expiresAt).getTime() < Date.now()
}

/** Null for an active member. */
export function getStatusBadge({ status, invite, email }: MemberRead): BadgeProps | null {
  if (status === 'deactivated') {
    return { label: t(email ? 'members.status.deactivated' : 'members.status.departed') }
  }
  if (invite && isInviteExpired(invite)) {
    return { label: t('members.status.inviteExpired'), tone: 'danger' }
  }
  return status === 'invited' ? { label: t('members.status.invited'), tone: 'warning' } : null
}
