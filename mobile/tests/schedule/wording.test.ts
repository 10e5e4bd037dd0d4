import { describeLastServed } from '../../src/screens/schedule/dateText'
import { type AssignmentWarning, describeWarning } from '../../src/screens/schedule/warnings'
import { freezeDate } from './factories'

freezeDate('2027-01-10T15:00:00Z')

const CPR = { kind: 'expired_accolade', accoladeName: 'CPR' } as const

test.each<[string, AssignmentWarning]>([
  ['No CPR', { kind: 'missing_accolade', accoladeName: 'CPR' }],
  ['CPR expired Dec 12, 2026', { ...CPR, expiresOn: '2026-12-12', hasExpired: true }],
  ['CPR expires Jun 30', { ...CPR, expiresOn: '2027-06-30', hasExpired: false }],
  ['Away Jan 15', { kind: 'unavailable', startsOn: '2027-01-15', endsOn: '2027-01-15' }],
  ['Away Jan 15 – 22', { kind: 'unavailable', startsOn: '2027-01-15', endsOn: '2027-01-22' }],
  ['Away Jan 30 – Feb 2', { kind: 'unavailable', startsOn: '2027-01-30', endsOn: '2027-02-02' }],
  ['Doesn’t serve the third week', { kind: 'off_week', week: 3 }],
  ['At the limit of 1 shift a month', { kind: 'monthly_maximum', monthlyMaximum: 1 }],
])('a warning reads "%s"', (expected, warning) => {
  expect(describeWarning(warning)).toBe(expected)
})

test.each([
  [null, 'Hasn’t served yet'],
  ['2027-01-10', 'Served today'],
  ['2027-01-09', 'Last served yesterday'],
  ['2027-01-03', 'Last served last week'],
  ['2026-12-06', 'Last served 5 weeks ago'],
  ['2026-06-07', 'Last served Jun 7, 2026'],
])('a last service on %s reads "%s"', (lastServedOn, expected) => {
  expect(describeLastServed(lastServedOn)).toBe(expected)
})
