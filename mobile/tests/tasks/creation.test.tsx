import { act, fireEvent, screen } from '@testing-library/react-native'

import { TaskFormScreen } from '../../src/screens/tasks/TaskFormScreen'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'
import { buildTask } from './factories'

jest.mock('@react-navigation/native', () => {
  const actual = jest.requireActual('@react-navigation/native')
  return { ...actual, useNavigation: () => ({ ...actual.useNavigation(), goBack: jest.fn() }) }
})

/** The server answers the create with `storedTitle`, as it does for a retried id. */
async function saveNewTask(title: string, storedTitle: string): Promise<void> {
  const services = await signIn(await launchServices())
  const storedTask = buildTask('task-1', { title: storedTitle })
  fakeServer.onGet().reply(200, [])
  fakeServer.onPost(matchPath('/tasks')).reply(201, storedTask)
  fakeServer.onPatch().reply(200, { ...storedTask, title })
  renderScreen(services, TaskFormScreen)
  fireEvent.changeText(await screen.findByLabelText('Title'), title)
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })))
  await screen.findByText('Task added to To-Do')
}

test('a title that was edited after a lost response is saved', async () => {
  await saveNewTask('Check both AEDs', 'Check AED')

  expect(fakeServer.history.patch.map(({ data }) => JSON.parse(data))).toEqual([
    { title: 'Check both AEDs' },
  ])
})

test('a first attempt sends no update', async () => {
  await saveNewTask('Check AED', 'Check AED')

  expect(fakeServer.history.patch).toEqual([])
})
