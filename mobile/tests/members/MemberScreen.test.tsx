import { act, fireEvent, screen } from '@testing-library/react-native'
import { openURL } from 'expo-linking'

import type { MemberRead } from '../../src/api/generated/types.gen'
import { MemberFormScreen } from '../../src/screens/members/MemberFormScreen'
import { MemberScreen } from '../../src/screens/members/MemberScreen'
import { MembersScreen } from '../../src/screens/members/MembersScreen'
import { buildAccount } from '../support/accounts'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }))

const CAMPUS = {
  id: '0b6f1c1e-6f0a-4a53-9d52-3f3c1c8a7a11',
  name: 'Main Campus',
  address: '',
  isArchived: false,
}
const MEMBER: MemberRead = {
  id: 'omar',
  name: 'Omar Reyes',
  photoUrl: null,
  email: 'omar@example.org',
  phone: '(312) 555-0111',
  role: 'leader',
  status: 'active',
  campusIds: [CAMPUS.id],
  accolades: [],
  invite: null,
}

async function renderAsAdmin(
  Screen: typeof MemberScreen | typeof MemberFormScreen,
  member: MemberRead,
): Promise<void> {
  fakeServer.onGet(matchPath('/campuses')).reply(200, [CAMPUS])
  fakeServer.onGet(matchPath('/members/omar')).reply(200, member)
  const services = await signIn(await launchServices(), buildAccount('admin'))
  renderScreen(services, Screen, { memberId: member.id })
  await screen.findByText(CAMPUS.name)
}

test('tapping the phone number opens the dialer', async () => {
  await renderAsAdmin(MemberScreen, MEMBER)

  fireEvent.press(await screen.findByText(MEMBER.phone))

  expect(openURL).toHaveBeenCalledWith('tel:3125550111')
})

test('an address cannot add headers to the e-mail that it opens', async () => {
  await renderAsAdmin(MemberScreen, { ...MEMBER, email: 'omar?subject=x@example.org' })

  fireEvent.press(await screen.findByText('Tap to e-mail'))

  expect(openURL).toHaveBeenCalledWith('mailto:omar%3Fsubject%3Dx@example.org')
})

test('someone who left cannot be reactivated', async () => {
  await renderAsAdmin(MemberScreen, { ...MEMBER, status: 'deactivated', email: null })

  await screen.findByText('No longer on the team')

  expect(screen.queryByRole('button', { name: 'Reactivate' })).toBeNull()
})

test('saving does not send a role that was left unchanged', async () => {
  fakeServer.onPatch(matchPath('/members/omar')).reply(503, { code: 'unavailable' })
  await renderAsAdmin(MemberFormScreen, MEMBER)

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }))

  await screen.findByText(/The server is busy/)
  expect(JSON.parse(fakeServer.history.patch[0].data)).toEqual({ campusIds: [CAMPUS.id] })
})

test('active members are not listed under Deactivated while it loads', async () => {
  fakeServer.onGet(matchPath('/campuses')).reply(200, [CAMPUS])
  fakeServer.onGet(matchPath('/members')).replyOnce(200, { items: [MEMBER], nextCursor: null })
  fakeServer.onGet(matchPath('/members')).reply(() => new Promise(() => {}))
  renderScreen(await signIn(await launchServices(), buildAccount('admin')), MembersScreen)
  await screen.findByText(MEMBER.name)

  await act(async () => void fireEvent.press(screen.getByText('Deactivated')))

  expect(screen.queryByText(MEMBER.name)).toBeNull()
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})
