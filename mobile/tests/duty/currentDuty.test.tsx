import { act, screen } from '@testing-library/react-native'

import type { CurrentDutyRead, HomeRead } from '../../src/api/generated/types.gen'
import { CurrentDutySection } from '../../src/screens/duty/CurrentDutySection'
import { fakeServer } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'

const DUTY: CurrentDutyRead = {
  assignmentId: 'assignment-1',
  shiftId: 'shift-1',
  eventId: 'event-1',
  eventTitle: 'Morning service',
  roleName: 'North doors',
  campusId: 'campus-1',
  campusName: 'Main Campus',
  startsAt: '2027-01-17T10:30:00-06:00',
  endsAt: '2027-01-17T12:00:00-06:00',
  checkInOpensAt: '2027-01-17T09:30:00-06:00',
  isCheckInOpen: false,
  checkedInAt: null,
  teammates: [],
}

async function renderSectionAt(time: string): Promise<void> {
  jest.useFakeTimers({ now: new Date(`2027-01-17T${time}:00-06:00`) })
  const services = await signIn(await launchServices())
  fakeServer.onGet().reply(200, [])
  renderScreen(services, () => <CurrentDutySection home={{ currentDuty: DUTY } as HomeRead} />)
  await act(() => jest.advanceTimersByTimeAsync(0))
}

afterEach(() => jest.useRealTimers())

test('the card appears an hour before the shift without a refetch', async () => {
  await renderSectionAt('09:29')
  expect(screen.queryByText('North doors')).toBeNull()

  await act(() => jest.advanceTimersByTimeAsync(60_000))

  expect(screen.getByText('Today · Starts in 60 min')).toBeOnTheScreen()
})

test('the card disappears when the shift ends', async () => {
  await renderSectionAt('11:59')
  expect(screen.getByText('Under way now')).toBeOnTheScreen()

  await act(() => jest.advanceTimersByTimeAsync(60_000))

  expect(screen.queryByText('North doors')).toBeNull()
})

test('the roster is offered while no shift is open', async () => {
  await renderSectionAt('07:00')

  expect(screen.getByRole('button', { name: /On duty now/ })).toHaveTextContent(
    /Nobody is on duty at your campus/,
  )
})
