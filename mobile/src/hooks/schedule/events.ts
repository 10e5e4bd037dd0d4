import { useQuery } from '@tanstack/react-query'

import {
  cancelEventMutation,
  createEventMutation,
  createShiftMutation,
  deleteShiftMutation,
  readEventOptions,
  updateEventMutation,
  updateShiftMutation,
} from '../../api/generated/@tanstack/react-query.gen'
import { PERSISTED } from '../../services/queryPersistence'
import { useApiMutation } from '../useApiMutation'

export function buildEventOptions(eventId: string) {
  return { ...readEventOptions({ path: { event_id: eventId } }), ...PERSISTED }
}

export function useEvent(eventId: string) {
  return useQuery(buildEventOptions(eventId))
}

export function useCreateEvent() {
  return useApiMutation(createEventMutation(), ['schedule'])
}

export function useUpdateEvent() {
  return useApiMutation(updateEventMutation(), ['schedule'])
}

/** `onCancelled` runs before the refetch, which would show the open event as missing. */
export function useCancelEvent(onCancelled: () => void) {
  return useApiMutation({ ...cancelEventMutation(), onSuccess: onCancelled }, ['schedule'])
}

export function useCreateShift() {
  return useApiMutation(createShiftMutation(), ['schedule'])
}

export function useUpdateShift() {
  return useApiMutation(updateShiftMutation(), ['schedule'])
}

export function useDeleteShift() {
  return useApiMutation(deleteShiftMutation(), ['schedule'])
}
