import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import type { ComponentType } from 'react'

import { EventFormScreen } from '../../src/screens/schedule/EventFormScreen'
import { ShiftFormScreen } from '../../src/screens/schedule/ShiftFormScreen'
import { buildAccount } from '../support/accounts'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'
import { buildEvent, buildShift } from './factories'

const EVENT = buildEvent({ editScopes: ['this'], shifts: [buildShift({ editScopes: ['this'] })] })

async function submitEdit(Screen: ComponentType<any>, label: string, text: string): Promise<void> {
  fakeServer.onGet(matchPath('/events/event-1')).reply(200, EVENT)
  fakeServer.onPatch().networkError()
  const services = await signIn(await launchServices(), buildAccount('leader'))
  renderScreen(services, Screen, { eventId: 'event-1', shiftId: 'shift-1' })
  fireEvent.changeText(await screen.findByLabelText(label), text)
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Save' })))
  await waitFor(() => expect(fakeServer.history.patch).toHaveLength(1))
}

test('an event edit sends only the changed field', async () => {
  await submitEdit(EventFormScreen, 'Title', 'Early service')

  const body = JSON.parse(fakeServer.history.patch[0].data)
  expect(body).toEqual({ title: 'Early service', scope: 'this' })
})

test('a shift edit sends only the changed field', async () => {
  await submitEdit(ShiftFormScreen, 'Role', 'First aid')

  const body = JSON.parse(fakeServer.history.patch[0].data)
  expect(body).toEqual({ roleName: 'First aid', scope: 'this' })
})

test('a failed save keeps the typed title', async () => {
  await submitEdit(EventFormScreen, 'Title', 'Early service')

  await screen.findByText(/Can’t connect/)
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Early service')
})
