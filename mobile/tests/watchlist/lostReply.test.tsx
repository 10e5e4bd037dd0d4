import { fireEvent, screen } from '@testing-library/react-native'

import { fakeServer, matchPath } from '../support/fakeServer'
import { acceptCreate, openWatchlist, pressButtons, SUBJECT } from './support'

const SUBJECTS_PATH = matchPath('/watchlist/subjects')
const NOTES_PATH = matchPath(`/watchlist/subjects/${SUBJECT.id}/notes`)

/** Saves `firstText` without a reply, then saves `secondText`. */
async function saveTwice(label: string, button: string, firstText: string, secondText: string) {
  fireEvent.changeText(await screen.findByLabelText(label), firstText)
  await pressButtons(button)
  await screen.findByText(/^Can’t connect/)
  fireEvent.changeText(screen.getByLabelText(label), secondText)
  await pressButtons(button)
}

/** Resolves to the bodies of the updates that followed. */
async function addEntryTwice(firstAlias: string, secondAlias: string): Promise<object[]> {
  await openWatchlist()
  fakeServer.onPost(SUBJECTS_PATH).timeoutOnce()
  fakeServer.onPost(SUBJECTS_PATH).replyOnce(() => acceptCreate(fakeServer.history.post[0]))
  fakeServer.onPatch().reply(200, SUBJECT)
  await pressButtons('Add entry')
  fireEvent.press(await screen.findByRole('radio', { name: 'High' }))
  await saveTwice('Name or alias', 'Save', firstAlias, secondAlias)
  await screen.findByRole('button', { name: /Gray hoodie/ })
  return fakeServer.history.patch.map(({ data }) => JSON.parse(data))
}

/** Resolves to the distinct ids that were sent. */
async function addNoteTwice(firstBody: string, secondBody: string): Promise<Set<string>> {
  await openWatchlist()
  fakeServer.onPost(NOTES_PATH).timeoutOnce().onPost(NOTES_PATH).replyOnce(201, SUBJECT)
  await pressButtons(/Gray hoodie/, 'Add note')
  await saveTwice('Note', 'Save note', firstBody, secondBody)
  await screen.findByRole('button', { name: 'Add note' })
  return new Set(fakeServer.history.post.map(({ data }) => JSON.parse(data).id))
}

test('a new entry that was edited before the retry gets the edit', async () => {
  expect(await addEntryTwice('Red van', 'Red van, plate 7KD')).toEqual([
    { alias: 'Red van, plate 7KD', addedPhotoIds: [], removedPhotoIds: [] },
  ])
})

test('a new entry that is retried unchanged is not updated', async () => {
  expect(await addEntryTwice('Red van', 'Red van')).toEqual([])
})

test('a note that was edited before the retry has a new id', async () => {
  expect((await addNoteTwice('At the gym', 'At the gym, with a knife')).size).toBe(2)
})

test('a note that is retried unchanged keeps its id', async () => {
  expect((await addNoteTwice('At the gym', 'At the gym')).size).toBe(1)
})
