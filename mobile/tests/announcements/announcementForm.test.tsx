import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { readAnnouncementQueryKey } from '../../src/api/generated/@tanstack/react-query.gen'
import { AnnouncementFormScreen } from '../../src/screens/announcements/AnnouncementFormScreen'
import { buildAccount } from '../support/accounts'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'

const CONTENT = { title: 'Radios', body: 'Use channel 2.', campusId: null }

async function postWithLostReply(): Promise<void> {
  fakeServer.onGet(matchPath('/campuses')).reply(200, [])
  fakeServer.onPost(matchPath('/announcements')).networkErrorOnce()
  fakeServer.onPost(matchPath('/announcements')).replyOnce(201, CONTENT)
  renderScreen(await signIn(await launchServices(), buildAccount('leader')), AnnouncementFormScreen)
  fireEvent.changeText(screen.getByLabelText('Title'), CONTENT.title)
  fireEvent.changeText(screen.getByLabelText('Message'), CONTENT.body)
  fireEvent.press(screen.getByRole('button', { name: 'Post' }))
  await screen.findByText(/Can’t connect/)
}

async function postAgain(): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: 'Post' }))
  await screen.findByText('Announcement posted')
}

test('a retry after a lost reply repeats the same request', async () => {
  await postWithLostReply()

  await postAgain()

  const [firstRequest, secondRequest] = fakeServer.history.post
  expect(secondRequest.data).toBe(firstRequest.data)
  expect(fakeServer.history.put).toEqual([])
})

test('text that changed after a lost reply is saved as an edit', async () => {
  fakeServer.onPut(/announcements/).reply(200, {})
  await postWithLostReply()

  fireEvent.changeText(screen.getByLabelText('Message'), 'Use channel 4.')
  await postAgain()

  expect(JSON.parse(fakeServer.history.put[0].data).body).toBe('Use channel 4.')
})

test('an edit that starts from a cached copy keeps a newer change to another field', async () => {
  const services = await signIn(await launchServices(), buildAccount('leader'))
  const cached = { ...CONTENT, id: 'announcement-1' }
  const queryKey = readAnnouncementQueryKey({ path: { announcement_id: cached.id } })
  services.queryClient.setQueryData(queryKey, cached, { updatedAt: 1 })
  fakeServer.onGet(matchPath('/campuses')).reply(200, [])
  fakeServer.onGet(/announcements/).reply(200, { ...cached, body: 'Use channel 4.' })
  fakeServer.onPut(/announcements/).reply(200, {})
  renderScreen(services, AnnouncementFormScreen, { announcementId: cached.id })

  fireEvent.changeText(screen.getByLabelText('Title'), 'New radios')
  await screen.findByDisplayValue('Use channel 4.')
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  await waitFor(() => expect(fakeServer.history.put).toHaveLength(1))
  expect(JSON.parse(fakeServer.history.put[0].data)).toMatchObject({
    title: 'New radios',
    body: 'Use channel 4.',
  })
  await screen.findByText('Announcement saved')
})
