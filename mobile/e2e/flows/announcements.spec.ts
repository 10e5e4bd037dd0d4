import { createChurch } from '../support/accounts'
import { expect, test } from '../support/fixtures'
import { postAnnouncement } from '../support/announcements'

const WITHOUT_CONTENT = { withContent: false }

test('a leader posts from Home and sees that a member has read it', async ({ signInAs }) => {
  const leader = await signInAs('omar', WITHOUT_CONTENT)
  const member = await signInAs('maria')
  await member.expectText('No announcements yet')
  await expect(member.findControl('Post an announcement')).toHaveCount(0)

  await leader.tap('Post an announcement')
  await leader.type('Title', 'Ice by the north doors')
  await leader.type('Message', 'Walk guests in from the lot.')
  await leader.tap('Main Campus', 'Post')
  await leader.tap(/^Ice by the north doors/)
  await leader.expectText('Read by 0 of 8')

  await expect(member.findControl('Alerts, 1 unread')).toBeVisible()
  await member.tap(/^Ice by the north doors.*Omar Reyes/)
  await leader.expectText('Read by 1 of 8')
  await leader.tap(/^Read Maria Bell/)
  await leader.expectText('Maria Bell')
})

test('an edit and a removal reach a member’s Home', async ({ signInAs }) => {
  const leader = await signInAs('omar', WITHOUT_CONTENT)
  await postAnnouncement(leader, 'Radios on channel 2')
  const member = await signInAs('maria')

  await leader.tap(/^Radios on channel 2/, 'Edit announcement')
  await leader.type('Title', 'Radios on channel 4')
  await leader.tap('Save')
  await member.expectText('Radios on channel 4')

  await leader.tap('Remove announcement', 'Remove')
  await leader.expectText('No announcements yet')
  await member.expectText('No announcements yet')
})

test('an announcement on Home opens offline, and is marked read on reconnect', async ({
  signInAs,
}) => {
  await postAnnouncement(await signInAs('omar', WITHOUT_CONTENT), 'Side gate is locked')
  const member = await signInAs('maria')
  await member.expectText('Side gate is locked')
  await member.setConnected(false)
  await member.expectText(/You’re offline/)

  await member.tap(/^Side gate is locked/)
  await member.expectText('All campuses')

  await member.setConnected(true)
  await expect
    .poll(async () => (await member.callApi('GET', '/alerts/unread-count')).json())
    .toEqual({ unreadCount: 0 })
})

test('Home walks the admin of a new church through the first steps', async ({ openPhone }) => {
  const admin = await openPhone()
  await createChurch(admin)
  await admin.expectText('0 of 4 steps done')

  await admin.tap(/^Welcome everyone/)
  await admin.type('Title', 'Welcome to the team')
  await admin.type('Message', 'We start on Sunday.')
  await admin.tap('Post')

  await admin.expectText('1 of 4 steps done')
})

test('Home asks an admin for a street address until the campus has one', async ({ openPhone }) => {
  const admin = await openPhone()
  await createChurch(admin)

  await admin.tap(/^Add your street address/)
  await admin.type('Street address', '12 Hill Road')
  await admin.tap('Save')

  await admin.expectText('Set up your team')
  await admin.expectNoText('Add your street address')
})
