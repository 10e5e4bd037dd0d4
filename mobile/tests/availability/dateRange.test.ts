import { zUnavailabilityCreate } from '../../src/api/generated/zod.gen'
import { countRangeDays, validateDateRange } from '../../src/screens/availability/dateRange'

const rangeSchema = zUnavailabilityCreate.omit({ id: true }).superRefine(validateDateRange)

test('a range across a clock change counts calendar days', () => {
  expect(countRangeDays({ startsOn: '2027-03-13', endsOn: '2027-03-15' })).toBe(3)
})

test.each([
  ['2027-01-17', undefined],
  ['2028-01-17', undefined],
  ['2028-01-18', 'Choose a year or less.'],
  ['2027-01-16', 'Choose a last day that isn’t before the first day.'],
])('a range from 2027-01-17 to %s has the error %s', (endsOn, expectedMessage) => {
  const { error } = rangeSchema.safeParse({ startsOn: '2027-01-17', endsOn })

  expect(error?.issues[0].message).toBe(expectedMessage)
})
