import { fireEvent, screen } from '@testing-library/react-native'
import { Modal } from 'react-native'

import type { ResourceRead } from '../../src/api/generated/types.gen'
import { ProtocolButton } from '../../src/screens/emergencies/ProtocolButton'
import { buildLibrary, buildResource } from '../resources/factories'
import { fakeServer } from '../support/fakeServer'
import { findDestination, renderWithDestinations } from '../support/renderWithDestinations'
import { launchServices, signIn } from '../support/services'

const EVACUATION = buildResource({ id: 'evacuation', title: 'Evacuation', isPinned: true })
const LOCKDOWN = buildResource({ id: 'lockdown', title: 'Lockdown', isPinned: true })
const UNPINNED = buildResource({ id: 'radios', title: 'Radio use' })

async function pressProtocolButton(...resources: ResourceRead[]): Promise<void> {
  const services = await signIn(await launchServices())
  fakeServer.onGet().reply(200, buildLibrary(...resources))
  renderWithDestinations(services, ProtocolButton, ['Resource'])
  fireEvent.press(await screen.findByRole('button', { name: 'Protocol' }))
}

test('the only pinned protocol opens without a choice', async () => {
  await pressProtocolButton(UNPINNED, EVACUATION)

  expect(await findDestination()).toEqual({
    name: 'Resource',
    params: { resourceId: 'evacuation' },
  })
})

test('the chosen one of several pinned protocols opens', async () => {
  await pressProtocolButton(EVACUATION, LOCKDOWN)

  fireEvent.press(await screen.findByText('Lockdown'))
  // On iOS an action runs once its sheet has been dismissed.
  screen.UNSAFE_getAllByType(Modal).forEach((modal) => fireEvent(modal, 'dismiss'))

  expect(await findDestination()).toEqual({ name: 'Resource', params: { resourceId: 'lockdown' } })
})
