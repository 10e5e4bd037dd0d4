import { act, fireEvent, screen } from '@testing-library/react-native'

import { createFakeFileStore } from '../../dev/fakes/fileStore'
import type { RosterPreviewRead } from '../../src/api/generated/types.gen'
import { OptionSheet } from '../../src/components/overlays/OptionSheet'
import { useChatListener } from '../../src/hooks/chat/useChatListener'
import type { ScreenProps } from '../../src/navigation/types'
import { ConversationScreen } from '../../src/screens/chat/ConversationScreen'
import { MembersScreen } from '../../src/screens/members/MembersScreen'
import { RosterImportScreen } from '../../src/screens/rosterImport/RosterImportScreen'
import type { AppServices } from '../../src/services/appServices'
import { CHANNEL_ID, FakeChatServer, receiveEvent } from '../chat/fakeChatServer'
import { buildAccount } from '../support/accounts'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { buildMember } from '../support/responses'
import { launchServices, signIn } from '../support/services'

const ROW_COUNT = 5000
// `setup.ts` lays out 80 dp rows in an 844 dp list, so 11 are in view.
const MAX_MOUNTED_ROW_COUNT = 40
const MEMBERS = Array.from({ length: ROW_COUNT }, (_, index) => buildMember(index + 1))
const MEMBER_NAME = /^Volunteer \d+$/

const mockRenderedBodies: string[] = []

jest.mock('../../src/screens/chat/Bubble', () => {
  const { Bubble } = jest.requireActual('../../src/screens/chat/Bubble')
  return {
    Bubble(props: { body: string }) {
      mockRenderedBodies.push(props.body)
      return Bubble(props)
    },
  }
})

afterEach(() => jest.useRealTimers())

function advanceTimers(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(2000))
}

async function countMountedRows(text: RegExp): Promise<number> {
  await advanceTimers()
  await advanceTimers()
  return screen.getAllByText(text, { includeHiddenElements: true }).length
}

async function signInAsAdmin(device = {}): Promise<AppServices> {
  fakeServer.onGet(matchPath('/campuses')).reply(200, [])
  const services = await signIn(await launchServices({}, device), buildAccount('admin'))
  jest.useFakeTimers()
  return services
}

function LiveConversation(props: ScreenProps<'Conversation'>) {
  useChatListener()
  return <ConversationScreen {...props} />
}

async function openLongConversation() {
  // Registered first, so that it answers in place of the paged history.
  fakeServer
    .onGet(/\/messages/)
    .replyOnce(() => [200, { items: [...server.messages].reverse(), revision: ROW_COUNT }])
  const server = new FakeChatServer(ROW_COUNT)
  const services = await signInAsAdmin()
  server.connect(services)
  renderScreen(services, LiveConversation, { channelId: CHANNEL_ID })
  return { server, services, mountedRowCount: await countMountedRows(/^Message \d+$/) }
}

test('a conversation of 5,000 messages mounts only the rows near the viewport', async () => {
  const { mountedRowCount } = await openLongConversation()

  expect(mountedRowCount).toBeLessThan(MAX_MOUNTED_ROW_COUNT)
})

test('a new message after 5,000 others renders only its own row', async () => {
  const { server, services } = await openLongConversation()
  mockRenderedBodies.length = 0

  act(() => receiveEvent(services, 'message:new', server.addMessage()))
  await advanceTimers()

  expect(mockRenderedBodies).toEqual(['Message 5001'])
})

test('a list of 5,000 members mounts only the rows near the viewport', async () => {
  fakeServer.onGet(matchPath('/members')).reply(200, { items: MEMBERS, nextCursor: null })

  renderScreen(await signInAsAdmin(), MembersScreen)

  expect(await countMountedRows(MEMBER_NAME)).toBeLessThan(MAX_MOUNTED_ROW_COUNT)
})

test('a sheet of 5,000 options mounts only the rows near the viewport', async () => {
  const options = MEMBERS.map(({ id, name }) => ({ value: id, label: name }))
  const props = { title: 'Assign', options, value: '', onSelect() {}, onClose() {} }

  renderScreen(await signInAsAdmin(), () => <OptionSheet isVisible {...props} />)

  expect(await countMountedRows(MEMBER_NAME)).toBeLessThan(MAX_MOUNTED_ROW_COUNT)
})

test('a roster preview of 5,000 rows mounts only the rows near the viewport', async () => {
  const preview: RosterPreviewRead = {
    sheetNames: [],
    sheetName: null,
    encodings: [],
    encoding: null,
    columns: [],
    dateOrder: null,
    questions: [],
    rows: MEMBERS.map(({ name, email }, index) => ({
      rowNumber: index + 2,
      status: 'new',
      memberStatus: null,
      name,
      email: email ?? '',
      phone: '',
      role: 'member',
      campusIds: [],
      accolades: [],
      problems: [],
    })),
    newCount: ROW_COUNT,
    existingCount: 0,
    invalidCount: 0,
    canConfirm: true,
  }
  fakeServer.onPost(matchPath('/roster-import/preview')).reply(200, preview)
  const file = { uri: 'file:///roster.csv', name: 'roster.csv', byteCount: 100 }
  const device = {
    documentPicker: { pickDocument: async () => file },
    fileStore: { ...createFakeFileStore({}), createFormPart: async () => new Blob() },
  }
  renderScreen(await signInAsAdmin(device), RosterImportScreen)

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Choose a file' })))

  expect(await countMountedRows(MEMBER_NAME)).toBeLessThan(MAX_MOUNTED_ROW_COUNT)
})
