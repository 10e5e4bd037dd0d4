import '../support/nativeStyles'

import { act, fireEvent, screen } from '@testing-library/react-native'

import { AppText } from '../../src/components/AppText'
import { Button } from '../../src/components/Button'
import { InputBox } from '../../src/components/forms/InputBox'
import { Sheet } from '../../src/components/overlays/Sheet'
import { setAppearance } from '../../src/stores/appearanceStore'
import { FONT_FAMILIES, PALETTES } from '../../src/theme/tokens'
import { renderScreen } from '../support/renderScreen'
import { launchServices } from '../support/services'

function SampleSheet() {
  return (
    <Sheet isVisible title="Sample" onClose={jest.fn()}>
      <AppText variant="title">Heading</AppText>
      <InputBox isCode placeholder="Code" className="text-center" />
      <Button label="Save" variant="secondary" onPress={jest.fn()} />
    </Sheet>
  )
}

const getButton = () => screen.getByRole('button', { name: 'Save' })

beforeEach(async () => {
  setAppearance('light')
  renderScreen(await launchServices(), SampleSheet)
  await act(async () => {})
})

test('a translucent color variable resolves inside a modal', () => {
  expect(getButton()).toHaveStyle({ backgroundColor: PALETTES.light.card })
})

test('a change of appearance recolors mounted views', () => {
  act(() => setAppearance('dark'))

  expect(getButton()).toHaveStyle({ backgroundColor: PALETTES.dark.card })
})

test('text combines its classes with its inline color', () => {
  expect(screen.getByText('Heading')).toHaveStyle({
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 20,
    lineHeight: 26,
    color: PALETTES.light.default,
  })
})

test('an input turns its classes into native props', () => {
  expect(screen.getByPlaceholderText('Code').props).toMatchObject({
    placeholderTextColor: PALETTES.light.secondary,
    textAlign: 'center',
  })
})

test('a pressed button dims', () => {
  fireEvent(getButton(), 'pressIn')

  expect(getButton()).toHaveStyle({ opacity: Math.fround(0.7) })
})
