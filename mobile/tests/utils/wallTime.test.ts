import { useSessionStore } from '../../src/stores/sessionStore'
import {
  formatDateTime,
  formatTime,
  formatTimeRange,
  toRequestTime,
} from '../../src/utils/wallTime'
import { buildAccount } from '../support/accounts'

afterEach(() => jest.useRealTimers())

test('a time shows on the church’s clock', () => {
  expect(formatTime('2027-03-14T09:00:00+09:00')).toBe('9:00 AM')
})

test('a picked time is sent without an offset', () => {
  expect(toRequestTime('2027-03-14T09:30:12-05:00')).toBe('2027-03-14T09:30:00')
})

test('a range names AM once', () => {
  expect(formatTimeRange('2027-01-17T09:00:00-06:00', '2027-01-17T10:15:00-06:00')).toBe(
    '9:00 – 10:15 AM',
  )
})

test('today is the church’s day, not the day in UTC', () => {
  jest.useFakeTimers({ now: new Date('2027-01-18T03:00:00Z') })
  useSessionStore.setState({ account: buildAccount() })

  expect(formatDateTime('2027-01-17T19:40:00-06:00')).toBe('Today, 7:40 PM')
})
