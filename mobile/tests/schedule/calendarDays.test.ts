import {
  countOpenSlots,
  findAdjacentDay,
  listMonthWeeks,
  matchesFilter,
  selectEventsInRange,
} from '../../src/screens/schedule/calendarDays'
import { buildSummary, freezeDate } from './factories'

freezeDate('2027-01-10T15:00:00Z')

test('a month grid starts on Sunday and leaves other months blank', () => {
  const weeks = listMonthWeeks('2027-01-17')

  expect(weeks[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02'])
  expect(weeks[5]).toEqual(['2027-01-31', null, null, null, null, null, null])
})

test.each([
  ['2027-01-31', 'month', 1, '2027-02-01'],
  ['2027-02-01', 'month', -1, '2027-01-10'],
  ['2027-03-10', 'week', 1, '2027-03-14'],
  ['2027-12-01', 'month', 1, '2028-01-01'],
  ['2028-01-01', 'month', 1, null],
  ['2026-01-20', 'month', -1, null],
] as const)('from %s, a %s step of %i selects %s', (day, period, step, expected) => {
  expect(findAdjacentDay(day, period, step)).toBe(expected)
})

test.each([
  ['2027-01-18T06:00:00-06:00', ['2027-01-17', '2027-01-18']],
  ['2027-01-18T00:00:00-06:00', ['2027-01-17']],
])('an evening event that ends at %s is on %j', (endsAt, expectedDays) => {
  const events = [buildSummary({ startsAt: '2027-01-17T22:00:00-06:00', endsAt })]
  const days = ['2027-01-16', '2027-01-17', '2027-01-18', '2027-01-19']

  expect(days.filter((day) => selectEventsInRange(events, day).length > 0)).toEqual(expectedDays)
})

test('slots of an event that has ended are not open', () => {
  const endedEvent = buildSummary({ endsAt: '2027-01-10T08:59:00-06:00', openCount: 5 })

  expect(countOpenSlots([endedEvent, buildSummary({ openCount: 2 })])).toBe(2)
})

test.each([
  [{}, true],
  [{ type: 'service' }, true],
  [{ type: 'training' }, false],
  [{ campusId: 'other-campus' }, false],
  [{ mine: true }, false],
] as const)('the filter %j matches somebody else’s service: %s', (filter, expected) => {
  expect(matchesFilter(buildSummary(), filter)).toBe(expected)
})
