import { act, fireEvent, screen } from '@testing-library/react-native'
import { AppState, Dimensions } from 'react-native'

import { advanceTime, buildEmergency, renderEmergencyApp } from './support'

function setFontScale(fontScale: number): void {
  const window = { width: 320, height: 640, scale: 2, fontScale }
  act(() => Dimensions.set({ window, screen: window }))
}

beforeEach(() => {
  jest.useFakeTimers()
  AppState.currentState = 'active'
})
afterEach(() => jest.useRealTimers())

test('an emergency keeps its location and each control at 200% text', async () => {
  setFontScale(2)

  await renderEmergencyApp({ active: [buildEmergency({ canEnd: true })] })

  expect(screen.getByText('Lobby steps · Main Campus')).toBeOnTheScreen()
  for (const name of ['I’m responding', 'Holding post', 'Call 911', 'Add update', 'End alert']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  }
})

test('a font scale change keeps a typed update', async () => {
  setFontScale(1)
  await renderEmergencyApp({ active: [buildEmergency()] })
  fireEvent.press(screen.getByRole('button', { name: 'Add update' }))
  fireEvent.changeText(screen.getByLabelText('Update'), 'She is awake.')

  setFontScale(2)
  await advanceTime()

  expect(screen.getByLabelText('Update')).toHaveDisplayValue('She is awake.')
})
