import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { Button } from '../../src/components/Button'
import { useSignOut } from '../../src/hooks/session'
import type { AppServices } from '../../src/services/appServices'
import { fakeServer } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'
import { acceptSave, createDraft, DRAFT_PATH, listStoredDrafts } from './support'

const WARNING = /haven’t been sent yet/

let services: AppServices

function SignOutScreen() {
  return <Button label="Open dialog" onPress={useSignOut()} />
}

async function openSignOutDialog(): Promise<void> {
  renderScreen(services, SignOutScreen)
  fireEvent.press(await screen.findByRole('button', { name: 'Open dialog' }))
  await screen.findByText('Sign out?')
}

beforeEach(async () => {
  services = await signIn(await launchServices())
  fakeServer.onPut(DRAFT_PATH).networkError()
  await createDraft(services)
})

test('the dialog warns of an unsent draft', async () => {
  await openSignOutDialog()

  expect(screen.getByText(WARNING)).toBeOnTheScreen()
})

test('cancelling keeps the draft', async () => {
  await openSignOutDialog()

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))

  expect(await listStoredDrafts(services)).toHaveLength(1)
})

test('confirming erases the draft', async () => {
  await openSignOutDialog()

  fireEvent.press(screen.getByRole('button', { name: 'Erase and sign out' }))

  await waitFor(async () => expect(await listStoredDrafts(services)).toEqual([]))
})

test('a synced draft causes no warning', async () => {
  fakeServer.onPut(DRAFT_PATH).reply(acceptSave)
  await waitFor(() => expect(services.outbox.store.getState().entries).toEqual([]))

  await openSignOutDialog()

  expect(screen.queryByText(WARNING)).toBeNull()
})
