import { act, fireEvent, screen } from '@testing-library/react-native'
import { Modal, Platform } from 'react-native'
import { create } from 'zustand'

import { confirmDiscardChanges } from '../../src/components/forms/confirmDiscardChanges'
import { ActionSheet } from '../../src/components/overlays/ActionSheet'
import { Sheet } from '../../src/components/overlays/Sheet'
import { renderScreen } from '../support/renderScreen'
import { launchServices } from '../support/services'

const IS_IOS = Platform.OS === 'ios'
const useIsVisible = create(() => true)
const closeSheets = () => useIsVisible.setState(false)

function getVisibleModals() {
  return screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible)
}

function SingleSheet() {
  return <Sheet isVisible={useIsVisible()} title="Ask for cover" onClose={closeSheets} />
}

function NestedSheets() {
  return (
    <Sheet isVisible={useIsVisible()} title="Dates" onClose={closeSheets}>
      <SingleSheet />
    </Sheet>
  )
}

beforeEach(() => useIsVisible.setState(true))

test('a confirmation over a sheet is a second modal only on Android', async () => {
  renderScreen(await launchServices(), SingleSheet)

  act(() => void confirmDiscardChanges())

  expect(getVisibleModals()).toHaveLength(IS_IOS ? 1 : 2)
})

test('a confirmation that is requested as a sheet closes can be answered', async () => {
  const onAnswer = jest.fn()
  renderScreen(await launchServices(), SingleSheet)
  act(() => {
    closeSheets()
    void confirmDiscardChanges().then(onAnswer)
  })

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Discard changes' })))

  expect(onAnswer).toHaveBeenCalledWith(true)
})

test('on iOS a sheet is dismissed only after its nested sheet', async () => {
  renderScreen(await launchServices(), NestedSheets)
  const { onShow, onDismiss } = getVisibleModals()[1].props
  act(onShow)

  act(closeSheets)
  expect(getVisibleModals()).toHaveLength(IS_IOS ? 1 : 0)

  act(onDismiss)
  expect(getVisibleModals()).toHaveLength(0)
})

test('on iOS an action runs only after its sheet is dismissed', async () => {
  const onPress = jest.fn()
  renderScreen(await launchServices(), () => (
    <ActionSheet
      isVisible
      title="Add"
      actions={[{ label: 'Camera', icon: 'camera', onPress }]}
      onClose={closeSheets}
    />
  ))

  fireEvent.press(screen.getByRole('button', { name: 'Camera' }))
  expect(onPress).toHaveBeenCalledTimes(IS_IOS ? 0 : 1)

  act(getVisibleModals()[0].props.onDismiss)
  expect(onPress).toHaveBeenCalledTimes(1)
})
