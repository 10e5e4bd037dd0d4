import type {
  AutoFillProposalRead,
  ProposedShiftRead,
  TeammateRead,
} from '../../src/api/generated/types.gen'

export function buildTeammate(name: string): TeammateRead {
  return { id: name, name, photoUrl: null, hasJoined: true }
}

export function buildShift(id: string, names: string[], day = '2027-01-17'): ProposedShiftRead {
  return {
    id,
    roleName: id,
    eventId: `event-of-${id}`,
    eventTitle: 'Morning service',
    campusName: 'Main Campus',
    startsAt: `${day}T09:00:00-06:00`,
    endsAt: `${day}T10:15:00-06:00`,
    openCount: 1,
    people: names.map(buildTeammate),
    unfilledReason: null,
  }
}

export function buildProposal(shifts: ProposedShiftRead[]): AutoFillProposalRead {
  const proposedCount = shifts.flatMap(({ people }) => people).length
  return { openCount: shifts.length, proposedCount, shifts, loads: [] }
}
