import { fireEvent, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import { AppText } from '../../src/components/AppText'
import { Badge } from '../../src/components/Badge'
import { IconButton } from '../../src/components/IconButton'
import { IconTile } from '../../src/components/IconTile'
import { ScrollScaffold } from '../../src/components/layouts/DetailScaffold'
import { ListRow } from '../../src/components/ListRow'
import { renderScreen } from '../support/renderScreen'
import { launchServices } from '../support/services'

const openRow = jest.fn()
const removeRow = jest.fn()

function SampleScreen() {
  return (
    <ScrollScaffold title="Sample" footer={<AppText>Footer</AppText>}>
      <ListRow
        leading={<IconTile icon="calendar" />}
        title="Lobby"
        trailing={<Badge label="Accepted" />}
        action={<IconButton icon="close" accessibilityLabel="Remove" onPress={removeRow} />}
        onPress={openRow}
      />
    </ScrollScaffold>
  )
}

beforeEach(async () => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 2 } })
  renderScreen(await launchServices(), SampleScreen)
  await screen.findByText('Lobby')
})

test('a stacked row is read from its title', () => {
  expect(screen.getByRole('button', { name: /Lobby/ })).toHaveTextContent(/^Lobby.*Accepted/)
})

test('the action of a stacked row does not open the row', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }))

  expect(removeRow).toHaveBeenCalledTimes(1)
  expect(openRow).not.toHaveBeenCalled()
})

test('content text doubles, and footer text grows less', () => {
  expect(screen.getByText('Lobby')).toHaveProp('maxFontSizeMultiplier', 2)
  expect(screen.getByText('Footer')).toHaveProp('maxFontSizeMultiplier', 1.4)
})
