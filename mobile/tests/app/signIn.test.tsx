import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { LoginCodeScreen } from '../../src/screens/signIn/LoginCodeScreen'
import { SignInScreen } from '../../src/screens/signIn/SignInScreen'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices } from '../support/services'

async function submitEmail(email: string): Promise<void> {
  renderScreen(await launchServices(), SignInScreen)
  fireEvent.changeText(screen.getByLabelText('E-mail'), email)
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Send code' })))
}

async function enterCode(text: string): Promise<void> {
  // The resend countdown would otherwise tick outside `act`.
  jest.useFakeTimers()
  fakeServer.onPost(matchPath('/auth/verify')).reply(400, { code: 'code_refused' })
  renderScreen(await launchServices(), LoginCodeScreen, {
    email: 'pat@example.org',
    resendAfterSeconds: 30,
  })
  fireEvent.changeText(screen.getByLabelText('Code'), text)
}

afterEach(() => jest.useRealTimers())

test('a mistyped e-mail is explained under its field', async () => {
  await submitEmail('pat.example.org')

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen()
})

test('an unreachable server keeps the typed e-mail', async () => {
  fakeServer.onPost(matchPath('/auth/code')).networkError()

  await submitEmail('pat@example.org')

  await screen.findByText(/Can’t connect/)
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('pat@example.org')
})

test('a slow request offers Retry', async () => {
  jest.useFakeTimers()
  fakeServer.onPost(matchPath('/auth/code')).reply(() => new Promise(() => {}))
  await submitEmail('pat@example.org')

  await act(() => jest.advanceTimersByTimeAsync(7000))

  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled()
})

test('a pasted code loses its leading space and keeps its leading zero', async () => {
  await enterCode(' 042917')

  await waitFor(() => expect(JSON.parse(fakeServer.history.post[0].data).code).toBe('042917'))
})

test('a refused code says so', async () => {
  await enterCode('111111')

  expect(await screen.findByText('Code wrong or expired')).toBeOnTheScreen()
})
