import { useIsFocused } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

import { markEmergencySeenMutation } from '../../api/generated/@tanstack/react-query.gen'
import type { EmergencyRead } from '../../api/generated/types.gen'
import { findRecipient } from '../../services/emergencies/recipients'
import { useIsOnline } from '../../stores/connectivityStore'
import { useMembership } from '../useMembership'

const MAX_RETRY_COUNT = 2

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

/** Marks `emergency` seen once its screen is in front and the app is in the foreground. */
export function useMarkEmergencySeen(emergency: EmergencyRead): void {
  const membership = useMembership()
  const isFocused = useIsFocused()
  const isOnline = useIsOnline()
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState)
  const { mutate } = useMutation({ ...markEmergencySeenMutation(), retry: MAX_RETRY_COUNT })
  const isUnseen = emergency.canRespond && !findRecipient(emergency, membership.id)?.seenAt
  const shouldMark = isUnseen && isFocused && isOnline && appState === 'active'

  useEffect(() => {
    if (shouldMark) {
      mutate({ path: { emergency_id: emergency.id } })
    }
  }, [emergency.id, mutate, shouldMark])
}
