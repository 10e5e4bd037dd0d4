import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import {
  createCheckInMutation,
  deleteCheckInMutation,
  listDutyRosterOptions,
} from '../api/generated/@tanstack/react-query.gen'
import type { CurrentDutyRead } from '../api/generated/types.gen'
import { invalidateTopics } from '../services/queryClient'
import { PERSISTED } from '../services/queryPersistence'
import { useApiMutation } from './useApiMutation'
import { useNow } from './useNow'

export const DUTY_CLOCK_INTERVAL_MS = 10_000
// No socket event marks the moment at which a shift's check-in opens.
const ROSTER_REFETCH_INTERVAL_MS = 120_000

function hasEnded(duty: { endsAt: string }, now: number): boolean {
  return now >= Date.parse(duty.endsAt)
}

/** Returns `duty` from the opening of its check-in until its end, and otherwise null. */
export function useOpenDuty(duty: CurrentDutyRead | null | undefined): CurrentDutyRead | null {
  const queryClient = useQueryClient()
  const now = useNow(DUTY_CLOCK_INTERVAL_MS)
  const isOver = Boolean(duty && hasEnded(duty, now))

  useEffect(() => {
    if (isOver) {
      void invalidateTopics(queryClient, ['duty'])
    }
  }, [isOver, queryClient])

  if (!duty || isOver) {
    return null
  }
  return duty.isCheckInOpen || now >= Date.parse(duty.checkInOpensAt) ? duty : null
}

/** Without `campusId`, covers the campuses at which the member serves. */
export function useDutyRoster(campusId?: string) {
  const now = useNow(DUTY_CLOCK_INTERVAL_MS)
  return useQuery({
    ...listDutyRosterOptions({ query: { campusId } }),
    ...PERSISTED,
    refetchInterval: ROSTER_REFETCH_INTERVAL_MS,
    // A roster that was saved for offline use can outlast its shifts.
    select: (entries) => entries.filter((entry) => !hasEnded(entry, now)),
  })
}

export function useCreateCheckIn() {
  return useApiMutation(createCheckInMutation(), ['duty'])
}

export function useDeleteCheckIn() {
  return useApiMutation(deleteCheckInMutation(), ['duty'])
}
