import { act, fireEvent, screen } from '@testing-library/react-native'
import type { AxiosRequestConfig } from 'axios'
import { AppState } from 'react-native'

import type { FakeState } from '../../dev/fakes'
import type { SubjectRead } from '../../src/api/generated/types.gen'
import type { DeviceServices } from '../../src/device/DeviceServices'
import type { ScreenProps } from '../../src/navigation/types'
import { WatchlistStack } from '../../src/screens/watchlist/WatchlistStack'
import type { AppServices } from '../../src/services/appServices'
import { buildAccount } from '../support/accounts'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'

const author = { id: 'omar', name: 'Omar Reyes', photoUrl: null }
const timestamp = '2027-01-07T09:00:00-06:00'

export const SUBJECT: SubjectRead = {
  id: 'subject-1',
  alias: 'Gray hoodie',
  description: 'Short beard.',
  riskLevel: 'medium',
  status: 'active',
  photos: [{ id: 'photo-1', url: '/watchlist/photos/photo-1?signature=signed' }],
  notes: [{ id: 'note-1', author, body: 'Greet him in pairs.', createdAt: timestamp }],
  incidents: [],
  createdBy: author,
  createdAt: timestamp,
  updatedAt: timestamp,
}

const appStateListeners = new Set<{ type: string; listener: (state: never) => void }>()

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    const entry = { type, listener }
    appStateListeners.add(entry)
    return { remove: () => void appStateListeners.delete(entry) }
  })
})

export function emitAppStateEvent(eventType: string, state?: string): void {
  const entries = [...appStateListeners].filter(({ type }) => type === eventType)
  act(() => entries.forEach(({ listener }) => listener(state as never)))
}

export async function openWatchlist(
  state: FakeState = {},
  device: Partial<DeviceServices> = {},
  params?: ScreenProps<'Watchlist'>['route']['params'],
): Promise<AppServices> {
  const services = await signIn(await launchServices(state, device), buildAccount('leader'))
  const items = [{ ...SUBJECT, photoUrl: SUBJECT.photos[0].url }]
  fakeServer.onGet(matchPath('/watchlist/subjects')).reply(200, { items, nextCursor: null })
  fakeServer.onGet(matchPath(`/watchlist/subjects/${SUBJECT.id}`)).reply(200, SUBJECT)
  renderScreen(services, WatchlistStack, params)
  return services
}

export function acceptCreate(request: AxiosRequestConfig): [number, SubjectRead] {
  const { photoIds, ...fields } = JSON.parse(request.data)
  const photos = photoIds.map((id: string) => ({ id, url: `/watchlist/photos/${id}` }))
  return [201, { ...SUBJECT, ...fields, photos }]
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', { name }))
  }
}

export function listWatchlistRequests(): string[] {
  return fakeServer.history.get
    .map(({ url = '' }) => url)
    .filter((url) => url.includes('watchlist'))
}
