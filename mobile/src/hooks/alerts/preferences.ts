import { useQuery } from '@tanstack/react-query'

import {
  listAlertPreferencesOptions,
  updateAlertPreferenceMutation,
} from '../../api/generated/@tanstack/react-query.gen'
import type { AlertKind } from '../../api/generated/types.gen'
import { PERSISTED } from '../../services/queryPersistence'
import { useApiMutation } from '../useApiMutation'

export function useAlertPreferences() {
  return useQuery({ ...listAlertPreferencesOptions(), ...PERSISTED })
}

export function useUpdateAlertPreference(kind: AlertKind) {
  // The scope sends quick taps in order, so the last one wins.
  const scope = { id: `alert-preference-${kind}` }
  return useApiMutation({ ...updateAlertPreferenceMutation(), scope }, ['account'])
}
