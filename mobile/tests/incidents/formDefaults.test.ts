import { findCurrentShift, formatCurrentMinute } from '../../src/services/incidents/formDefaults'

function buildShift(startTime: string, endTime: string) {
  return {
    id: startTime,
    roleName: 'Door',
    eventTitle: 'Service',
    campusId: 'main',
    startsAt: `2027-01-10T${startTime}:00-06:00`,
    endsAt: `2027-01-10T${endTime}:00-06:00`,
  }
}

beforeEach(() => void jest.useFakeTimers({ now: new Date('2027-01-10T16:20:45Z') }))
afterEach(() => void jest.useRealTimers())

test.each([
  [-360, '2027-01-10T10:20:00-06:00'],
  [0, '2027-01-10T16:20:00+00:00'],
  [345, '2027-01-10T22:05:00+05:45'],
])('at an offset of %d minutes the current minute is %s', (offsetMinutes, expected) => {
  expect(formatCurrentMinute(offsetMinutes)).toBe(expected)
})

test('between two shifts the nearer one is current', () => {
  const shifts = [buildShift('11:00', '12:15'), buildShift('09:00', '10:15')]

  expect(findCurrentShift(shifts)?.id).toBe('09:00')
})

test('a shift that ended over an hour ago is not current', () => {
  expect(findCurrentShift([buildShift('08:00', '09:15')])).toBeUndefined()
})
