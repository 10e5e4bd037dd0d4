import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import {
  deactivateMemberMutation,
  deleteAccountMutation,
  leaveChurchMutation,
  reactivateMemberMutation,
  readDeactivationImpactOptions,
  readDepartureImpactOptions,
} from '../api/generated/@tanstack/react-query.gen'
import { requestConfirmation } from '../stores/confirmationStore'
import { showSuccessToast } from '../utils/toasts'
import { useApiMutation } from './useApiMutation'
import { useAppServices } from './useAppServices'
import { useMembership } from './useMembership'

// An impact depends on shifts, tasks and drafts, whose changes do not invalidate it.
const UNCACHED = { staleTime: 0, gcTime: 0 }

export interface DepartureAction {
  /** Asks for confirmation first. */
  depart: () => Promise<void>
  isPending: boolean
}

export function useDeactivationImpact(memberId: string) {
  return useQuery({
    ...readDeactivationImpactOptions({ path: { member_id: memberId } }),
    ...UNCACHED,
  })
}

export function useDeactivateMember() {
  return useApiMutation(deactivateMemberMutation(), ['members', 'schedule', 'tasks'])
}

export function useReactivateMember() {
  return useApiMutation(reactivateMemberMutation(), ['members'])
}

export function useDepartureImpact() {
  return useQuery({ ...readDepartureImpactOptions(), ...UNCACHED })
}

export function useLeaveChurch(): DepartureAction {
  const { t } = useTranslation()
  const { session } = useAppServices()
  const church = useMembership().church.name
  const { perform, isPending } = useApiMutation(
    { ...leaveChurchMutation(), onSuccess: () => session.refreshAccount() },
    [],
  )

  async function depart(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('offboarding.leaveChurch.confirmTitle', { church }),
      message: t('offboarding.leaveChurch.confirmMessage'),
      confirmLabel: t('offboarding.leaveChurch.title'),
      isDestructive: true,
    })
    if (isConfirmed && (await perform({}))) {
      showSuccessToast(t('offboarding.leaveChurch.done', { church }))
    }
  }

  return { depart, isPending }
}

/** Also works for a user who has no church. */
export function useDeleteAccount(): DepartureAction {
  const { t } = useTranslation()
  const { session } = useAppServices()
  const { perform, isPending } = useApiMutation(
    { ...deleteAccountMutation(), onSuccess: () => session.signOut() },
    [],
  )

  async function depart(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('offboarding.deleteAccount.confirmTitle'),
      message: t('offboarding.deleteAccount.confirmMessage'),
      confirmLabel: t('offboarding.deleteAccount.title'),
      isDestructive: true,
    })
    if (isConfirmed && (await perform({}))) {
      showSuccessToast(t('offboarding.deleteAccount.done'))
    }
  }

  return { depart, isPending }
}
