import { onlineManager } from '@tanstack/react-query'
import { fireEvent, screen } from '@testing-library/react-native'

import { readTaskBoardOptions } from '../../src/api/generated/@tanstack/react-query.gen'
import { TaskBoardScreen } from '../../src/screens/tasks/TaskBoardScreen'
import { TaskScreen } from '../../src/screens/tasks/TaskScreen'
import type { AppServices } from '../../src/services/appServices'
import { useConnectivityStore } from '../../src/stores/connectivityStore'
import { buildAccount } from '../support/accounts'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'
import { buildColumns, buildTask } from './factories'

const ownTask = buildTask('own', {
  details: 'Read the date on each pack.',
  assignee: buildAccount().membership,
  checklist: [{ id: 'item-1', text: 'Lobby AED', isDone: false }],
  dueAt: '2020-01-05T18:00:00-06:00',
  dueState: 'upcoming',
})

async function launchOfflineWithCachedBoard(): Promise<AppServices> {
  const services = await signIn(await launchServices())
  services.queryClient.setQueryData(readTaskBoardOptions({ query: {} }).queryKey, {
    columns: buildColumns([ownTask, buildTask('other')]),
  })
  onlineManager.setOnline(false)
  useConnectivityStore.setState({ isOnline: false })
  return services
}

test('a task that was never opened reads offline, without write controls', async () => {
  renderScreen(await launchOfflineWithCachedBoard(), TaskScreen, { taskId: 'own' })

  expect(await screen.findByText('Read the date on each pack.')).toBeOnTheScreen()
  expect(screen.getByRole('checkbox', { name: 'Lobby AED' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled()
  expect(screen.queryByRole('tab', { name: 'Done' })).toBeNull()
})

test('a filter that was never used works offline', async () => {
  renderScreen(await launchOfflineWithCachedBoard(), TaskBoardScreen)
  await screen.findByText('Task other')

  fireEvent.press(screen.getByRole('checkbox', { name: 'Mine' }))

  expect(await screen.findByText('Task own')).toBeOnTheScreen()
  expect(screen.queryByText('Task other')).toBeNull()
})

test('a cached task shows as overdue once its due time has passed', async () => {
  renderScreen(await launchOfflineWithCachedBoard(), TaskBoardScreen)

  expect(await screen.findByText('Overdue · Jan 5, 2020')).toBeOnTheScreen()
})
