import { act, fireEvent, screen } from '@testing-library/react-native'
import { Image } from 'expo-image'
import { Platform } from 'react-native'

import type { UnlockResult } from '../../src/device/biometrics'
import {
  emitAppStateEvent,
  listWatchlistRequests,
  openWatchlist,
  pressButtons,
  SUBJECT,
} from './support'

const INCLUDE_HIDDEN = { includeHiddenElements: true }

afterEach(() => jest.restoreAllMocks())

test.each([
  ['refused', /^It didn’t unlock/],
  ['noScreenLock', 'Set a screen lock first'],
])('nothing is fetched when the unlock result is %s', async (unlockResult, expectedText) => {
  await openWatchlist({ unlockResult })

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  expect(listWatchlistRequests()).toEqual([])
})

test('the background locks the watchlist and drops its queries', async () => {
  const { queryClient } = await openWatchlist()
  await pressButtons(/Gray hoodie/)
  await screen.findByText(SUBJECT.description)

  emitAppStateEvent('change', 'background')
  emitAppStateEvent('change', 'active')

  expect(screen.getByText('The watchlist is locked')).toBeOnTheScreen()
  expect(screen.queryByText(SUBJECT.alias, INCLUDE_HIDDEN)).toBeNull()
  expect(queryClient.getQueryCache().getAll()).toEqual([])
})

test.each([
  ['ios', 'The watchlist is locked'],
  // Its passcode screen sends the app to the background.
  ['android', SUBJECT.alias],
] as const)('on %s, an unlock that spans the background shows "%s"', async (os, expectedText) => {
  jest.replaceProperty(Platform, 'OS', os)
  let finishUnlock: (result: UnlockResult) => void
  const unlock = new Promise<UnlockResult>((resolve) => (finishUnlock = resolve))
  await openWatchlist({}, { biometrics: { requestUnlock: () => unlock } })
  await screen.findByText('The watchlist is locked')

  emitAppStateEvent('change', 'background')
  await act(async () => finishUnlock('unlocked'))
  emitAppStateEvent('change', 'active')

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('the lock dismisses an open confirmation', async () => {
  await openWatchlist()
  await pressButtons(/Gray hoodie/, 'Archive entry')
  await screen.findByText('Archive this entry?')

  emitAppStateEvent('change', 'background')

  expect(screen.queryByText('Archive this entry?')).toBeNull()
})

test('the iOS app switcher removes an open photo without locking', async () => {
  await openWatchlist()
  await pressButtons(/Gray hoodie/, 'Open photo 1')

  emitAppStateEvent('change', 'inactive')
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([])

  emitAppStateEvent('change', 'active')
  expect(await screen.findByText(SUBJECT.description)).toBeOnTheScreen()
})

test('on Android the watchlist is covered while its window lacks focus', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  await openWatchlist()
  await screen.findByText(SUBJECT.alias)

  emitAppStateEvent('blur')
  expect(screen.getByText('Hidden for privacy')).toBeOnTheScreen()

  emitAppStateEvent('focus')
  expect(screen.queryByText('Hidden for privacy')).toBeNull()
})

test('a note that is being typed is hidden by the lock and returns after it', async () => {
  await openWatchlist()
  await pressButtons(/Gray hoodie/, 'Add note')
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Seen at the gym')

  emitAppStateEvent('change', 'background')
  emitAppStateEvent('change', 'active')
  expect(screen.queryByDisplayValue('Seen at the gym', INCLUDE_HIDDEN)).toBeNull()

  await pressButtons('Unlock')
  expect(await screen.findByDisplayValue('Seen at the gym')).toBeOnTheScreen()
})
