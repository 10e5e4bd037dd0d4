import { act, screen } from '@testing-library/react-native'

import type { AlertRead } from '../../src/api/generated/types.gen'
import { useAlertListener } from '../../src/hooks/alerts/useAlertListener'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'

const ALERT: AlertRead = {
  id: 'alert-1',
  kind: 'schedule',
  subject: 'event',
  subjectId: 'event-1',
  isDrill: false,
  title: 'Your shift has moved',
  body: 'North doors now starts at 10:30 AM.',
  createdAt: '2027-01-17T09:00:00-06:00',
  isRead: false,
}

function ListeningScreen() {
  useAlertListener()
  return null
}

async function receiveAlert(alert: AlertRead): Promise<void> {
  fakeServer.onPut(matchPath('/me/push-token')).reply(204)
  const services = await signIn(await launchServices())
  renderScreen(services, ListeningScreen)
  await act(async () =>
    services.socket.listeners('alert:new').forEach((listener) => listener(alert)),
  )
}

test('an alert shows as a banner', async () => {
  await receiveAlert(ALERT)

  expect(screen.getByText(ALERT.body)).toBeOnTheScreen()
})

test.each(['chat', 'emergency'] as const)('an alert of kind %s shows no banner', async (kind) => {
  await receiveAlert({ ...ALERT, kind })

  expect(screen.queryByText(ALERT.body)).toBeNull()
})
