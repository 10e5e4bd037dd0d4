import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import type { ComponentType } from 'react'

import { EventFormScreen } from '../../src/screens/schedule/EventFormScreen'
import { ShiftFormScreen } from '../../src/screens/schedule/ShiftFormScreen'
import { fakeServer } from '../support/fakeServer'
import { buildEvent, buildShift } from './factories'
import { pressButtons, renderAsLeader } from './support'

const EVENT = buildEvent({ editScopes: ['this'], shifts: [buildShift({ editScopes: ['this'] })] })

async function submitEdit(Screen: ComponentType<any>, label: string, text: string): Promise<void> {
  fakeServer.onPatch().networkError()
  await renderAsLeader(Screen, EVENT)
  fireEvent.changeText(await screen.findByLabelText(label), text)
  await pressButtons('Save')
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
