import { useQuery } from '@tanstack/react-query'

import {
  createCalendarFeedMutation,
  createUnavailabilityMutation,
  deleteUnavailabilityMutation,
  readAvailabilityOptions,
  readCalendarFeedOptions,
  revokeCalendarFeedMutation,
  updateServingPreferenceMutation,
} from '../api/generated/@tanstack/react-query.gen'
import { PERSISTED } from '../services/queryPersistence'
import { useApiMutation } from './useApiMutation'

export function useAvailability() {
  return useQuery({ ...readAvailabilityOptions(), ...PERSISTED })
}

export function useUpdateServingPreference() {
  return useApiMutation(updateServingPreferenceMutation(), ['availability', 'schedule'])
}

export function useCreateUnavailability() {
  return useApiMutation(createUnavailabilityMutation(), ['availability', 'schedule'])
}

export function useDeleteUnavailability() {
  return useApiMutation(deleteUnavailabilityMutation(), ['availability', 'schedule'])
}

export function useCalendarFeed() {
  // A revocation on another phone sends no event, so each opening refetches.
  return useQuery({ ...readCalendarFeedOptions(), staleTime: 0 })
}

export function useCreateCalendarFeed() {
  return useApiMutation(createCalendarFeedMutation(), ['account'])
}

export function useRevokeCalendarFeed() {
  return useApiMutation(revokeCalendarFeedMutation(), ['account'])
}
