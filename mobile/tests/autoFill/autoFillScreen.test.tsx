import { act, fireEvent, screen } from '@testing-library/react-native'

import { REQUEST_TIMEOUT_MS } from '../../src/api/httpClient'
import { AutoFillScreen } from '../../src/screens/autoFill/AutoFillScreen'
import { answerConfirmation } from '../../src/stores/confirmationStore'
import { buildAccount } from '../support/accounts'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'
import { buildProposal, buildShift } from './proposals'

const PROPOSE_PATH = matchPath('/auto-fill/propose')

// FlashList's timers then fire only inside `act`.
beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name })
  await act(async () => void fireEvent.press(button))
}

async function requestProposal(): Promise<void> {
  fakeServer.onGet(matchPath('/campuses')).reply(200, [])
  renderScreen(await signIn(await launchServices(), buildAccount('leader')), AutoFillScreen)
  await pressButton('Propose people')
}

test('too many slots are explained on the form', async () => {
  fakeServer.onPost(PROPOSE_PATH).reply(422, { code: 'auto_fill_limit' })

  await requestProposal()

  expect(await screen.findByText(/more than 6,000 open slots/)).toBeOnTheScreen()
})

test('proposing waits longer than an ordinary request', async () => {
  fakeServer.onPost(PROPOSE_PATH).reply(200, buildProposal([]))

  await requestProposal()

  await screen.findByText('Nothing to fill')
  expect(fakeServer.history.post[0].timeout).toBeGreaterThan(REQUEST_TIMEOUT_MS)
})

test('a proposal of 1,000 events renders only the first of them', async () => {
  const shifts = Array.from({ length: 1000 }, (_, index) => buildShift(`Post ${index}`, ['Maria']))
  fakeServer.onPost(PROPOSE_PATH).reply(200, buildProposal(shifts))

  await requestProposal()

  await screen.findByText('Post 0')
  expect(screen.getAllByText(/^Post \d+$/).length).toBeLessThan(50)
})

test('a failed publication keeps the proposal', async () => {
  fakeServer.onPost(PROPOSE_PATH).reply(200, buildProposal([buildShift('Medical', ['Maria'])]))
  fakeServer.onPost(matchPath('/auto-fill/publish')).reply(500, { code: 'internal_error' })
  await requestProposal()

  await pressButton('Publish')
  await act(async () => answerConfirmation(true))

  await screen.findByText(/Something went wrong on the server/)
  expect(screen.getByRole('button', { name: /^Maria, Medical/ })).toBeOnTheScreen()
})
