import { useQuery } from '@tanstack/react-query'

import { readIncidentFormDefaultsOptions } from '../../api/generated/@tanstack/react-query.gen'
import type { IncidentContent, IncidentShiftRead } from '../../api/generated/types.gen'
import { buildDraft, type Draft } from '../../services/incidents/draft'
import { findCurrentShift, formatCurrentMinute } from '../../services/incidents/formDefaults'
import { PERSISTED } from '../../services/queryPersistence'
import { useCampuses } from '../campuses'
import { useHome } from '../home'
import { useMembership } from '../useMembership'

/** The campus and shift depend on the time, so each screen that mounts this reads them again. */
export function useFormDefaults() {
  return useQuery({ ...readIncidentFormDefaultsOptions(), ...PERSISTED, refetchOnMount: 'always' })
}

/** The member's own shifts as Home last read them, which are there without a connection. */
function useOwnShifts(): IncidentShiftRead[] {
  const { data: home } = useHome()
  const currentShifts = home?.currentDuty
    ? [{ ...home.currentDuty, id: home.currentDuty.shiftId }]
    : []
  return [...currentShifts, ...(home?.nextShifts ?? [])].map(
    ({ id, roleName, eventTitle, campusId, startsAt, endsAt }) => ({
      id,
      roleName,
      eventTitle,
      campusId,
      startsAt,
      endsAt,
    }),
  )
}

/** The shifts that a report of `occurredAt` can name, always including `selectedShift`. */
export function useLinkableShifts(
  occurredAt: string | null,
  selectedShift: IncidentShiftRead | null,
): IncidentShiftRead[] {
  const { data: defaults } = useFormDefaults()
  const { data: nearby } = useQuery(readIncidentFormDefaultsOptions({ query: { occurredAt } }))
  const currentShift = findCurrentShift(useOwnShifts())
  const shifts = [selectedShift, currentShift, ...((nearby ?? defaults)?.shifts ?? [])].filter(
    (shift) => shift != null,
  )
  return [...new Map(shifts.map((shift) => [shift.id, shift])).values()]
}

/** Returns a function that builds a draft from `content` and what the phone has cached. */
export function useBuildNewDraft(): (content?: IncidentContent) => Draft {
  const { campusIds, church } = useMembership()
  const { data: defaults } = useFormDefaults()
  const { data: campuses = [] } = useCampuses()
  const ownShifts = useOwnShifts()

  return ({ photoIds: _, ...fields } = {}) => {
    const defaultShifts = defaults?.shifts.filter(({ id }) => id === defaults.shiftId) ?? []
    const currentShift = findCurrentShift([...defaultShifts, ...ownShifts])
    const activeIds = campuses.filter(({ isArchived }) => !isArchived).map(({ id }) => id)
    const ownCampusId = activeIds.find((id) => campusIds.includes(id)) ?? activeIds[0]
    const draft = buildDraft({
      occurredAt: formatCurrentMinute(church.utcOffsetMinutes),
      campusId: currentShift?.campusId ?? ownCampusId ?? null,
      shiftId: currentShift?.id ?? null,
      ...fields,
    })
    return { ...draft, shift: currentShift?.id === draft.fields.shiftId ? currentShift : null }
  }
}
