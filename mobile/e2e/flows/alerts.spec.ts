import { postAnnouncement } from '../support/announcements'
import { expect, test } from '../support/fixtures'

const WITHOUT_CONTENT = { withContent: false }

test('a banner opens its subject from another tab', async ({ signInAs }) => {
  const member = await signInAs('maria', WITHOUT_CONTENT)
  const leader = await signInAs('omar')
  await member.tap('More')

  await postAnnouncement(leader, 'Side gate is locked')
  await member.page.getByRole('alert').getByText('Side gate is locked').click()

  await member.expectText('All campuses')
})

test('the inbox counts unread alerts until they are read', async ({ signInAs }) => {
  const leader = await signInAs('omar', WITHOUT_CONTENT)
  for (const title of ['First notice', 'Second notice', 'Third notice']) {
    await postAnnouncement(leader, title)
  }
  const member = await signInAs('maria')

  await member.tap('Alerts, 3 unread', /^Second notice/)
  await member.expectText('All campuses')
  await member.tap('Back')
  await member.expectText('2 unread')

  await member.tap('Mark all read', 'Back')
  await expect(member.findControl('Alerts')).toBeVisible()
})

test('a tapped push opens its subject from a cold start', async ({ signInAs }) => {
  await postAnnouncement(await signInAs('omar', WITHOUT_CONTENT), 'Side gate is locked')
  const member = await signInAs('maria')
  const { items } = await (await member.callApi('GET', '/alerts')).json()

  await member.setFakeState('launchNotification', JSON.stringify(items[0]))
  await member.restart()

  await member.expectText('All campuses')
  await member.tap('Back')
  await expect(member.findControl('Alerts')).toBeVisible()
})

test('Home explains notifications, and allowing them registers the phone', async ({ signInAs }) => {
  const member = await signInAs('maria', WITHOUT_CONTENT)
  const hasPushToken = async () =>
    (await (await member.callApi('GET', '/me/devices')).json())[0].hasPushToken
  await member.setFakeState('notificationPermission', 'undetermined')
  await member.restart()
  await member.expectText('Know when you’re needed')
  await expect.poll(hasPushToken).toBe(false)

  await member.tap('Turn on notifications')

  await member.expectNoText('Know when you’re needed')
  await expect.poll(hasPushToken).toBe(true)
})
