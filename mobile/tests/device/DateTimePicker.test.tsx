import SystemPicker from '@react-native-community/datetimepicker'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { NativeDateTimePicker } from '../../src/device/DateTimePicker'
import { renderScreen } from '../support/renderScreen'
import { launchServices } from '../support/services'

jest.mock('@react-native-community/datetimepicker', () => 'SystemPicker')

test('the date that the system picker reports is returned', async () => {
  const picked = new Date(2027, 0, 17, 9)
  const onPick = jest.fn()
  renderScreen(await launchServices(), () => (
    <NativeDateTimePicker
      title="Starts"
      mode="date"
      value={new Date(2027, 0, 10, 9)}
      onPick={onPick}
      onCancel={jest.fn()}
    />
  ))

  act(() => screen.UNSAFE_getByType(SystemPicker).props.onValueChange({}, picked))
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }))
  }

  expect(onPick).toHaveBeenCalledWith(picked)
})
