import {
  buildEventSchema,
  buildNewEventValues,
  computeMovedEnd,
  describeEditConsequences,
  listAllowedScopes,
  toEventValues,
} from '../../src/screens/schedule/eventFormValues'
import { listFrequencyOptions } from '../../src/screens/schedule/repeatRules'
import { buildEvent, freezeDate } from './factories'

freezeDate('2027-01-10T15:20:00Z')

const SERIES_EVENT = buildEvent({
  repeat: { frequency: 'weekly', anchorDate: '2027-01-03', until: '2027-01-17' },
  editScopes: ['this', 'following', 'all'],
})
const VALUES = toEventValues(SERIES_EVENT)
const NEXT_DAY = { startsAt: '2027-01-18T09:00:00', endsAt: '2027-01-18T10:15:00' }

function listInvalidFields(result: { error?: { issues: { path: PropertyKey[] }[] } }) {
  return result.error?.issues.map(({ path }) => path[0]) ?? []
}

test('a new event for today starts at the next full hour', () => {
  expect(buildNewEventValues('campus-1').startsAt).toBe('2027-01-10T16:00:00')
})

test('a start that moves across a clock change keeps the duration', () => {
  const end = computeMovedEnd('2027-03-07T10:15:00', '2027-03-07T01:00:00', '2027-03-14T01:00:00')

  expect(end).toBe('2027-03-14T10:15:00')
})

test('an end that is not after the start is refused', () => {
  const result = buildEventSchema().safeParse({ ...VALUES, endsAt: VALUES.startsAt })

  expect(listInvalidFields(result)).toEqual(['endsAt'])
})

test('a new series cannot end before it starts', () => {
  const result = buildEventSchema().safeParse({ ...VALUES, ...NEXT_DAY })

  expect(listInvalidFields(result)).toEqual(['until'])
})

test('the last occurrence can move beyond the end of its series', () => {
  const result = buildEventSchema(SERIES_EVENT).safeParse({ ...VALUES, ...NEXT_DAY })

  expect(listInvalidFields(result)).toEqual([])
})

test('a new end date is not offered for one occurrence', () => {
  expect(listAllowedScopes(SERIES_EVENT, { ...VALUES, until: null })).toEqual(['following', 'all'])
})

test.each([
  [{ title: 'Early service' }, /^$/],
  [{ endsAt: '2027-01-17T11:00:00' }, /keeps their shift/],
  [NEXT_DAY, /asked again/],
  [{ until: '2027-01-10' }, /Dates after Jan 10 are cancelled/],
])('the edit %j is described as %s', (changes, expected) => {
  expect(describeEditConsequences(SERIES_EVENT, { ...VALUES, ...changes })).toMatch(expected)
})

test.each([
  ['2027-01-24', 'Monthly on the fourth Sunday'],
  ['2027-01-25', 'Monthly on the last Monday'],
  ['2027-02-22', 'Monthly on the last Monday'],
])('the final repeat option on %s is "%s"', (day, expected) => {
  expect(listFrequencyOptions(day).at(-1)?.label).toBe(expected)
})

test('a series on the 31st keeps that wording in February', () => {
  const series = { frequency: 'monthly_by_date', anchorDate: '2027-01-31' } as const

  const labels = listFrequencyOptions('2027-02-28', series).map(({ label }) => label)

  expect(labels).toContain('Monthly on the 31st')
})
