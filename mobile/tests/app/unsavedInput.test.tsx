import { act, fireEvent, screen } from '@testing-library/react-native'

import { InviteScreen } from '../../src/screens/members/InviteScreen'
import { buildAccount } from '../support/accounts'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'

test('typed text survives a change of access that clears the cache', async () => {
  const campus = { id: 'campus-1', name: 'Main Campus', address: '', isArchived: false }
  fakeServer.onGet(matchPath('/campuses')).replyOnce(200, [campus])
  fakeServer.onGet(matchPath('/campuses')).reply(() => new Promise(() => {}))
  const services = await signIn(await launchServices(), buildAccount('leader'))
  renderScreen(services, InviteScreen)
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Pat Lee')

  await act(() => services.session.applyAccount(buildAccount('admin')))
  await act(() => new Promise((resolve) => setTimeout(resolve)))

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pat Lee')
})
