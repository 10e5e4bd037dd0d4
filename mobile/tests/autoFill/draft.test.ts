import {
  addDraftWarnings,
  clearSlot,
  computeLoads,
  fillSlot,
  listAssignments,
} from '../../src/screens/autoFill/draft'
import { buildCandidate } from '../schedule/factories'
import { buildProposal, buildShift, buildTeammate } from './proposals'

const medical = buildShift('Medical', ['Maria'])
const lobby = buildShift('Lobby', [])
const mariaSlot = { shift: medical, person: medical.people[0] }

test('a replacement takes the slot of the replaced person', () => {
  const shifts = fillSlot([medical], mariaSlot, buildCandidate('Jon'))

  expect(listAssignments(shifts)).toEqual([
    { shiftId: 'Medical', memberId: 'Jon', override: false },
  ])
})

test.each<Parameters<typeof buildCandidate>[1] & object>([
  { warnings: [{ kind: 'off_week', week: 3 }] },
  { isOfCampus: false },
])('a person with %j is published with an override', (overrides) => {
  const shifts = fillSlot([lobby], { shift: lobby }, buildCandidate('Jon', overrides))

  expect(listAssignments(shifts)[0].override).toBe(true)
})

test('a chosen person leaves their other shift of that day only', () => {
  const nextWeek = buildShift('Doors', ['Maria'], '2027-01-24')

  const shifts = fillSlot([medical, lobby, nextWeek], { shift: lobby }, buildCandidate('Maria'))

  expect(listAssignments(shifts).map(({ shiftId }) => shiftId)).toEqual(['Lobby', 'Doors'])
})

test('clearing a slot drops the reason that the solver gave', () => {
  const shift = { ...medical, openCount: 2, unfilledReason: 'nobody_qualified' as const }

  expect(clearSlot([shift], mariaSlot)).toMatchObject([{ people: [], unfilledReason: null }])
})

test('a candidate who is proposed that day is flagged and sorted after the best fits', () => {
  const candidates = addDraftWarnings([buildCandidate('Maria'), buildCandidate('Jon')], [medical])

  expect(candidates).toMatchObject([
    { name: 'Jon', isBestFit: true, warnings: [] },
    { name: 'Maria', isBestFit: false, warnings: [{ roleName: 'Medical' }] },
  ])
})

test('loads follow a replacement and keep existing shifts', () => {
  const loads = [
    { person: buildTeammate('Maria'), proposedCount: 1, totalCount: 2 },
    { person: buildTeammate('Jon'), proposedCount: 0, totalCount: 2 },
  ]
  const shifts = fillSlot([medical], mariaSlot, buildCandidate('Jon'))

  expect(computeLoads({ ...buildProposal([medical]), loads }, shifts)).toMatchObject([
    { id: 'Jon', newCount: 1, totalCount: 3 },
    { id: 'Maria', newCount: 0, totalCount: 1 },
  ])
})

test('a person without a load from the server has no total', () => {
  expect(computeLoads(buildProposal([medical]), [medical])).toMatchObject([
    { id: 'Maria', newCount: 1, totalCount: undefined },
  ])
})
