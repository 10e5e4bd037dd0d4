import { useQuery } from '@tanstack/react-query'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorCode } from '../api/errors'
import {
  acceptInviteMutation,
  createChurchMutation,
  listTimeZonesOptions,
  updateAccountMutation,
} from '../api/generated/@tanstack/react-query.gen'
import { requestLoginCode, verifyLoginCode } from '../api/generated/sdk.gen'
import type { AccountRead } from '../api/generated/types.gen'
import { requestConfirmation } from '../stores/confirmationStore'
import { useApiMutation } from './useApiMutation'
import { useAppServices } from './useAppServices'

const RESEND_COOLDOWN_SECONDS = 30

/** Resolves to the seconds until another code may be requested. */
async function sendLoginCode(email: string): Promise<number> {
  try {
    return (await requestLoginCode({ body: { email } })).data.resendAfterSeconds
  } catch (error) {
    // A code has just gone out, as after a request whose reply was lost, so the user can enter it.
    if (getErrorCode(error) === 'code_cooldown') {
      return RESEND_COOLDOWN_SECONDS
    }
    throw error
  }
}

export function useRequestLoginCode() {
  return useApiMutation({ mutationFn: sendLoginCode }, [])
}

export function useVerifyLoginCode(email: string) {
  const { device, session } = useAppServices()
  // A code works once, so a retry after a failure further on reuses the token that it gave.
  const tokenRef = useRef<string>(undefined)

  async function signInWithCode(code: string): Promise<void> {
    const body = { email, code, deviceName: device.deviceName }
    tokenRef.current ??= (await verifyLoginCode({ body })).data.token
    await session.signIn(tokenRef.current)
  }

  return useApiMutation({ mutationFn: signInWithCode }, [])
}

/** Mutation options for an operation that responds with the caller's account. */
function useAccountResponse() {
  const { session } = useAppServices()
  return { onSuccess: (account: AccountRead) => session.applyAccount(account) }
}

export function useUpdateAccount() {
  return useApiMutation({ ...updateAccountMutation(), ...useAccountResponse() }, ['members'])
}

export function useCreateChurch() {
  return useApiMutation({ ...createChurchMutation(), ...useAccountResponse() }, [])
}

export function useAcceptInvite() {
  const { session } = useAppServices()
  return useApiMutation(
    {
      ...acceptInviteMutation(),
      ...useAccountResponse(),
      // The invite may have been accepted by an earlier attempt whose reply was lost.
      onError: () => session.refreshAccount(),
    },
    [],
  )
}

export function useTimeZones() {
  return useQuery(listTimeZonesOptions())
}

/** Returns a function that asks for confirmation, warning of unsent work, and signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation()
  const { outbox, session } = useAppServices()

  return async () => {
    const hasUnsentWork = outbox.store.getState().entries.length > 0
    const isConfirmed = await requestConfirmation({
      title: t('signIn.signOutTitle'),
      message: t(hasUnsentWork ? 'signIn.signOutUnsent' : 'signIn.signOutMessage'),
      confirmLabel: t(hasUnsentWork ? 'signIn.signOutAnyway' : 'signIn.signOut'),
      isDestructive: hasUnsentWork,
    })
    if (isConfirmed) {
      await session.signOut()
    }
  }
}
