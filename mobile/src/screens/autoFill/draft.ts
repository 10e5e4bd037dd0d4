/** A proposal as the leader adjusts it. It lives on the phone until it is published. */
import type {
  AutoFillProposalRead,
  CandidateRead,
  ProposedAssignment,
  ProposedLoadRead,
  ProposedShiftRead,
  TeammateRead,
} from '../../api/generated/types.gen'
import { toRequestDate } from '../../utils/wallTime'

export interface DraftPerson extends TeammateRead {
  /** The leader chose them despite a warning or their campus. */
  override?: boolean
}

export interface DraftShift extends ProposedShiftRead {
  people: DraftPerson[]
}

/** An open slot of `shift`, or the slot that `person` has. */
export interface DraftSlot {
  shift: DraftShift
  person?: DraftPerson
}

export interface DraftEvent {
  id: string
  shifts: DraftShift[]
}

export interface DraftLoad {
  id: string
  person: TeammateRead
  newCount: number
  /** With their existing shifts. Unknown for a person of another campus. */
  totalCount: number | undefined
}

export function countUnfilledSlots(shift: DraftShift): number {
  return shift.openCount - shift.people.length
}

function includesPerson(shift: DraftShift, personId: string): boolean {
  return shift.people.some(({ id }) => id === personId)
}

/** The solver's reason is dropped, because it no longer explains the shift's open slots. */
function withoutPerson(shift: DraftShift, personId: string): DraftShift {
  return {
    ...shift,
    people: shift.people.filter(({ id }) => id !== personId),
    unfilledReason: null,
  }
}

export function clearSlot(shifts: DraftShift[], { shift, person }: DraftSlot): DraftShift[] {
  return shifts.map((other) =>
    person && other.id === shift.id ? withoutPerson(other, person.id) : other,
  )
}

/** The other shifts that start on the day of `shift`. */
export function listSameDayShifts(shifts: DraftShift[], shift: DraftShift): DraftShift[] {
  const day = toRequestDate(shift.startsAt)
  return shifts.filter((other) => other.id !== shift.id && other.startsAt.startsWith(day))
}

export function listShiftsOfPerson(shifts: DraftShift[], personId: string): DraftShift[] {
  return shifts.filter((shift) => includesPerson(shift, personId))
}

/** Puts `candidate` in `slot`, and takes them off their other proposed shift of that day. */
export function fillSlot(
  shifts: DraftShift[],
  slot: DraftSlot,
  { id, name, photoUrl, hasJoined, warnings, isOfCampus }: CandidateRead,
): DraftShift[] {
  const person = { id, name, photoUrl, hasJoined, override: warnings.length > 0 || !isOfCampus }
  const vacatedShifts = listShiftsOfPerson(listSameDayShifts(shifts, slot.shift), id)
  return shifts.map((shift) => {
    if (shift.id !== slot.shift.id) {
      return vacatedShifts.includes(shift) ? withoutPerson(shift, id) : shift
    }
    const people = slot.person
      ? shift.people.map((other) => (other.id === slot.person?.id ? person : other))
      : [...shift.people, person].slice(0, shift.openCount)
    return { ...shift, people }
  })
}

/** The server knows nothing of the draft, so this adds a warning for each of `sameDayShifts`. */
export function addDraftWarnings(
  candidates: CandidateRead[],
  sameDayShifts: DraftShift[],
): CandidateRead[] {
  return candidates
    .map((candidate) => {
      const draftWarnings = listShiftsOfPerson(sameDayShifts, candidate.id).map(
        ({ id, roleName, eventTitle, startsAt, endsAt }) =>
          ({
            kind: 'overlapping_shift',
            shiftId: id,
            roleName,
            eventTitle,
            startsAt,
            endsAt,
          }) as const,
      )
      return {
        ...candidate,
        isBestFit: candidate.isBestFit && draftWarnings.length === 0,
        warnings: [...candidate.warnings, ...draftWarnings],
      }
    })
    .sort((first, second) => Number(second.isBestFit) - Number(first.isBestFit))
}

export function groupByEvent(shifts: DraftShift[]): DraftEvent[] {
  const events = new Map<string, DraftEvent>()
  for (const shift of shifts) {
    const event = events.get(shift.eventId) ?? { id: shift.eventId, shifts: [] }
    event.shifts.push(shift)
    events.set(event.id, event)
  }
  return [...events.values()]
}

function buildExistingLoad({ person, proposedCount, totalCount }: ProposedLoadRead): DraftLoad {
  return { id: person.id, person, newCount: 0, totalCount: totalCount - proposedCount }
}

/** Each person's load with the leader's changes, highest first. */
export function computeLoads(proposal: AutoFillProposalRead, shifts: DraftShift[]): DraftLoad[] {
  const loads = new Map(proposal.loads.map((load) => [load.person.id, buildExistingLoad(load)]))
  for (const person of shifts.flatMap((shift) => shift.people)) {
    const load = loads.get(person.id)
    loads.set(person.id, {
      id: person.id,
      person,
      newCount: (load?.newCount ?? 0) + 1,
      totalCount: load?.totalCount === undefined ? undefined : load.totalCount + 1,
    })
  }
  return [...loads.values()].sort((first, second) => getShiftCount(second) - getShiftCount(first))
}

export function getShiftCount(load: DraftLoad): number {
  return load.totalCount ?? load.newCount
}

export function listAssignments(shifts: DraftShift[]): ProposedAssignment[] {
  return shifts.flatMap((shift) =>
    shift.people.map(({ id, override }) => ({ shiftId: shift.id, memberId: id, override })),
  )
}
