import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createFakeFileStore } from '../../dev/fakes/fileStore'
import type { RosterPreviewRead } from '../../src/api/generated/types.gen'
import { RosterImportScreen } from '../../src/screens/rosterImport/RosterImportScreen'
import { buildAccount } from '../support/accounts'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'

const FILE_URI = 'file:///cache/DocumentPicker/roster.csv'
const PREVIEW: RosterPreviewRead = {
  sheetNames: [],
  sheetName: null,
  encodings: [],
  encoding: null,
  columns: [],
  dateOrder: null,
  questions: [],
  rows: [
    {
      rowNumber: 2,
      status: 'new',
      memberStatus: null,
      name: 'Pat Lee',
      email: 'pat@example.org',
      phone: '',
      role: 'member',
      campusIds: [],
      accolades: [],
      problems: [],
    },
  ],
  newCount: 1,
  existingCount: 0,
  invalidCount: 0,
  canConfirm: true,
}

/** Returns the mock of `FileStore.deleteFile`. */
async function chooseFile(byteCount: number): Promise<jest.Mock> {
  fakeServer.onGet(matchPath('/campuses')).reply(200, [])
  fakeServer.onPost(matchPath('/roster-import/preview')).reply(200, PREVIEW)
  const deleteFile = jest.fn()
  const device = {
    documentPicker: {
      pickDocument: async () => ({ uri: FILE_URI, name: 'roster.csv', byteCount }),
    },
    fileStore: { ...createFakeFileStore({}), deleteFile, createFormPart: async () => new Blob() },
  }
  const services = await signIn(await launchServices({}, device), buildAccount('admin'))
  renderScreen(services, RosterImportScreen)
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Choose a file' })))
  return deleteFile
}

test('a file over 2 MB is refused without being uploaded', async () => {
  await chooseFile(2 * 1024 * 1024 + 1)

  expect(await screen.findByText(/2 MB for a roster/)).toBeOnTheScreen()
  expect(fakeServer.history.post).toEqual([])
})

test('a failed confirmation keeps the preview and can be retried', async () => {
  const result = { invitedCount: 1, existingCount: 0, invalidCount: 0 }
  fakeServer.onPost(matchPath('/roster-import/confirm')).replyOnce(503, { code: 'unavailable' })
  await chooseFile(100)

  fireEvent.press(await screen.findByRole('button', { name: 'Send 1 invite' }))
  await screen.findByText(/The server is busy/)
  fakeServer.onPost(matchPath('/roster-import/confirm')).replyOnce(200, result)
  fireEvent.press(await screen.findByRole('button', { name: 'Send 1 invite', disabled: false }))

  expect(await screen.findByText('1 invite on its way')).toBeOnTheScreen()
})

test('the copy of a picked file is deleted when the screen closes', async () => {
  const deleteFile = await chooseFile(100)
  await screen.findByText('Pat Lee')
  expect(deleteFile).not.toHaveBeenCalled()

  screen.unmount()

  await waitFor(() => expect(deleteFile).toHaveBeenCalledWith(FILE_URI))
})
