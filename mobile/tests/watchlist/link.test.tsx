import { screen } from '@testing-library/react-native'

import { fakeServer, matchPath } from '../support/fakeServer'
import { openWatchlist, SUBJECT } from './support'

test('the linked entry is not offered as another entry', async () => {
  const subject = { ...SUBJECT, photoUrl: null }
  fakeServer.onGet(matchPath('/watchlist/links/incident-1')).reply(200, { subject })

  await openWatchlist({}, {}, { incidentId: 'incident-1' })

  expect(await screen.findByText('No other entries')).toBeOnTheScreen()
  expect(screen.getAllByText(SUBJECT.alias)).toHaveLength(1)
})
