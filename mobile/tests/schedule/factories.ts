import type {
  AssignmentRead,
  CandidateRead,
  EventRead,
  EventSummaryRead,
  PersonRead,
  ShiftRead,
} from '../../src/api/generated/types.gen'

const EVENT_BASE = {
  id: 'event-1',
  title: 'Morning service',
  type: 'service',
  campusId: '3f0e7c52-6a55-4b0a-9d53-0c1f6f1f2a11',
  campusName: 'Main Campus',
  startsAt: '2027-01-17T09:00:00-06:00',
  endsAt: '2027-01-17T10:15:00-06:00',
} as const

/** Fixes `Date` only, so that timers and promises run as usual. */
export function freezeDate(instant: string): void {
  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(new Date(instant).getTime()))
  afterEach(() => jest.restoreAllMocks())
}

export function buildPerson(name: string): PersonRead {
  return { id: name, name, photoUrl: null }
}

export function buildAssignment(name: string): AssignmentRead {
  return { id: `assignment-${name}`, person: buildPerson(name), state: 'accepted', warnings: [] }
}

export function buildSummary(overrides: Partial<EventSummaryRead> = {}): EventSummaryRead {
  return {
    ...EVENT_BASE,
    slotCount: 2,
    filledCount: 0,
    openCount: 2,
    people: [],
    myState: null,
    ...overrides,
  }
}

export function buildShift(overrides: Partial<ShiftRead> = {}): ShiftRead {
  return {
    id: 'shift-1',
    roleName: 'Medical',
    slotCount: 2,
    acceptedCount: 0,
    openCount: 2,
    isFull: false,
    requiredAccolades: [],
    assignments: [],
    myState: null,
    myWarnings: [],
    canAccept: false,
    canDecline: false,
    canAssign: false,
    canRotate: false,
    editScopes: [],
    rotation: null,
    ...overrides,
  }
}

export function buildEvent(overrides: Partial<EventRead> = {}): EventRead {
  return { ...EVENT_BASE, repeat: null, hasEnded: false, editScopes: [], shifts: [], ...overrides }
}

export function buildCandidate(name: string, overrides?: Partial<CandidateRead>): CandidateRead {
  return {
    ...buildPerson(name),
    hasJoined: true,
    isBestFit: true,
    isOfCampus: true,
    hasDeclined: false,
    lastServedOn: null,
    monthShiftCount: 0,
    accolades: [],
    warnings: [],
    ...overrides,
  }
}
