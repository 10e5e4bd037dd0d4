import { onlineManager } from '@tanstack/react-query'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { ScheduleScreen } from '../../src/screens/schedule/ScheduleScreen'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'
import { buildSummary, freezeDate } from './factories'

const EVENTS = [
  buildSummary({ id: 'ended', title: 'Early prayer', endsAt: '2027-01-17T09:15:00-06:00' }),
  buildSummary({ id: 'own', title: 'Morning service', myState: 'accepted' }),
  buildSummary({ id: 'other', title: 'Youth service' }),
]

freezeDate('2027-01-17T09:30:00-06:00')

async function openListThenDisconnect(nextCursor: string | null): Promise<void> {
  fakeServer.onGet(matchPath('/events/calendar')).reply(200, [])
  fakeServer.onGet(matchPath('/campuses')).reply(200, [])
  fakeServer.onGet(matchPath('/events')).replyOnce(200, { items: EVENTS, nextCursor })
  renderScreen(await signIn(await launchServices()), ScheduleScreen)
  fireEvent.press(await screen.findByText('List'))
  await screen.findByText('Youth service')
  await act(async () => onlineManager.setOnline(false))
}

test('a filter that was never used applies to the cached list', async () => {
  await openListThenDisconnect(null)

  await act(async () => void fireEvent.press(screen.getByText('Mine')))

  expect(screen.getByText('Morning service')).toBeOnTheScreen()
  expect(screen.queryByText('Youth service')).toBeNull()
})

test('a list that is only partly cached says where it stops', async () => {
  await openListThenDisconnect('cursor-1')

  await act(async () => void fireEvent.press(screen.getByText('Mine')))

  expect(screen.getByText(/^This list stops at Sun, Jan 17/)).toBeOnTheScreen()
})

test('a cached event that has ended is not listed as upcoming', async () => {
  await openListThenDisconnect(null)

  expect(screen.queryByText('Early prayer')).toBeNull()
})
