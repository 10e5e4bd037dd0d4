import { fireEvent, screen } from '@testing-library/react-native'
import type { ComponentType } from 'react'

import { OrganizationScreen } from '../../src/screens/settings/OrganizationScreen'
import { PreferencesScreen } from '../../src/screens/settings/PreferencesScreen'
import { useAppearanceStore } from '../../src/stores/appearanceStore'
import { buildAccount } from '../support/accounts'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'

async function renderAsAdmin(Screen: ComponentType<any>, isPushAvailable = true): Promise<void> {
  fakeServer.onGet(matchPath('/campuses')).reply(200, [])
  fakeServer
    .onGet(matchPath('/me/alert-preferences'))
    .reply(200, [{ kind: 'task', isEnabled: true, isEnabledByChurch: true }])
  const account = { ...buildAccount('admin'), isPushAvailable }
  renderScreen(await signIn(await launchServices(), account), Screen)
}

async function pressControl(role: 'switch' | 'button' | 'tab', name: string): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }))
}

test('without a push relay, Settings says that alerts come by e-mail', async () => {
  await renderAsAdmin(PreferencesScreen, false)
  await screen.findByRole('switch', { name: 'Tasks' })

  expect(await screen.findByText('Sent by e-mail')).toBeOnTheScreen()
})

test('without a push relay, Organization says why Get help is absent', async () => {
  await renderAsAdmin(OrganizationScreen, false)

  expect(await screen.findByText(/Get help isn’t offered/)).toBeOnTheScreen()
})

test('choosing Dark stores the appearance', async () => {
  await renderAsAdmin(PreferencesScreen)
  await screen.findByRole('switch', { name: 'Tasks' })

  await pressControl('tab', 'Dark')

  expect(useAppearanceStore.getState().appearance).toBe('dark')
})

test('a toggle that fails to save shows the error and keeps its value', async () => {
  fakeServer.onPut(matchPath('/me/alert-preferences/task')).networkError()
  await renderAsAdmin(PreferencesScreen)

  await pressControl('switch', 'Tasks')

  await screen.findByText(/Can’t connect/)
  expect(await screen.findByRole('switch', { name: 'Tasks', checked: true })).toBeOnTheScreen()
})

test('declining the confirmation keeps calls for help on', async () => {
  await renderAsAdmin(OrganizationScreen)

  await pressControl('switch', 'Calls for help')
  await pressControl('button', 'Keep on')

  expect(await screen.findByRole('switch', { name: 'Calls for help' })).toBeChecked()
  expect(fakeServer.history.patch).toEqual([])
})

test('turning on report sharing first states the counts', async () => {
  fakeServer.onGet(/sharing-impact/).reply(200, { reportCount: 14, memberCount: 1 })
  await renderAsAdmin(OrganizationScreen)

  await pressControl('switch', 'Share reports team-wide')

  expect(await screen.findByText(/14 submitted reports to 1 member,/)).toBeOnTheScreen()
  expect(fakeServer.history.patch).toEqual([])
})

test('report sharing stays off when the counts cannot be read', async () => {
  fakeServer.onGet(/sharing-impact/).networkError()
  await renderAsAdmin(OrganizationScreen)

  await pressControl('switch', 'Share reports team-wide')

  await screen.findByText(/Can’t connect/)
  expect(fakeServer.history.patch).toEqual([])
})
