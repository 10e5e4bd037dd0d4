import { fireEvent, screen } from '@testing-library/react-native'

import { AppText } from '../../src/components/AppText'
import { CrashBoundary } from '../../src/screens/recovery/CrashBoundary'
import { renderScreen } from '../support/renderScreen'
import { launchServices } from '../support/services'

const CRASH = new Error('render failed')

async function renderCrashingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  const onCrash = jest.fn()
  const onRecover = jest.fn()
  function CrashingContent() {
    if (onRecover.mock.calls.length === 0) {
      throw CRASH
    }
    return <AppText>Home</AppText>
  }
  renderScreen(await launchServices(), () => (
    <CrashBoundary onCrash={onCrash} onRecover={onRecover}>
      <CrashingContent />
    </CrashBoundary>
  ))
  return { onCrash }
}

test('a crash is reported', async () => {
  const { onCrash } = await renderCrashingScreen()

  expect(onCrash).toHaveBeenCalledWith(CRASH)
})

test('the recovery screen reopens the app', async () => {
  await renderCrashingScreen()

  fireEvent.press(screen.getByRole('button', { name: 'Reopen Watchpost' }))

  expect(screen.getByText('Home')).toBeOnTheScreen()
})
