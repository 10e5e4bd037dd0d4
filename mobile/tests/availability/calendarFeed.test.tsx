import { act, fireEvent, screen } from '@testing-library/react-native'
import { openURL } from 'expo-linking'

import { CalendarFeedScreen } from '../../src/screens/availability/CalendarFeedScreen'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'

jest.mock('expo-linking', () => ({ openURL: jest.fn() }))

async function pressSubscribe(): Promise<void> {
  fakeServer.onGet(matchPath('/me/calendar-feed')).reply(200, { path: '/calendar-feeds/abc.ics' })
  renderScreen(await signIn(await launchServices()), CalendarFeedScreen)
  const button = await screen.findByRole('button', { name: 'Subscribe in my calendar' })
  await act(async () => void fireEvent.press(button))
}

test('subscribing opens the link with the webcal scheme', async () => {
  jest.mocked(openURL).mockResolvedValue(true)

  await pressSubscribe()

  expect(openURL).toHaveBeenCalledWith('webcal://api.example.org/calendar-feeds/abc.ics')
})

test('a phone without a webcal app is told to copy the link', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No Activity found to handle Intent'))

  await pressSubscribe()

  expect(await screen.findByText(/Copy the link instead/)).toBeOnTheScreen()
})
