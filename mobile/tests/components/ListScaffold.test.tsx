import { screen } from '@testing-library/react-native'

import { AppText } from '../../src/components/AppText'
import { ListScaffold } from '../../src/components/layouts/ListScaffold'
import { renderScreen } from '../support/renderScreen'
import { launchServices } from '../support/services'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function renderList(data: { id: string }[], isPlaceholderData: boolean): Promise<void> {
  const query = { data, isPlaceholderData, error: null, isPaused: false, refetch: jest.fn() }
  renderScreen(await launchServices(), () => (
    <ListScaffold
      title="Sample"
      query={query}
      renderItem={({ id }) => <AppText>{id}</AppText>}
      empty={<AppText>Empty</AppText>}
    />
  ))
  await screen.findByText('Sample')
}

test('rows of the previous filter show a loading indicator', async () => {
  await renderList([{ id: 'row' }], true)

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

test('rows of the current filter show no loading indicator', async () => {
  await renderList([{ id: 'row' }], false)

  expect(screen.queryByLabelText('Loading')).toBeNull()
})

test('an empty result of the previous filter shows the skeleton', async () => {
  await renderList([], true)

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
  expect(screen.queryByText('Empty')).toBeNull()
})
