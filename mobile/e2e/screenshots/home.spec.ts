import { createChurch } from '../support/accounts'
import { postAnnouncement } from '../support/announcements'
import { captureScreen } from '../support/capture'
import { expect, test } from '../support/fixtures'
import type { Phone } from '../support/Phone'

const ANNOUNCEMENT_LIST_URL = /\/announcements(\?|$)/

/** Leaves requests to `url` unanswered until the returned function is called, then returns 500. */
async function holdRequests({ page }: Phone, url: RegExp): Promise<() => void> {
  let failRequests = () => {}
  const failure = new Promise<void>((resolve) => (failRequests = resolve))
  await page.route(url, async (route) => {
    await failure
    await route.fulfill({ status: 500, json: { code: 'internal_error' } })
  })
  return failRequests
}

test('home, alerts and announcements', async ({ signInAs }) => {
  const phone = await signInAs('dana')
  await phone.expectText('Announcements')
  await captureScreen(phone, 'home')
  await phone.findControl('Post an announcement').scrollIntoViewIfNeeded()
  await captureScreen(phone, 'home-announcements')

  await phone.tap(/^Alerts/)
  await phone.expectText('Mark all read')
  await captureScreen(phone, 'alerts')

  await phone.tap('Back', 'See all announcements')
  await phone.expectText('CPR and AED refresher')
  await captureScreen(phone, 'announcements')

  await phone.tap(/^Radios move/)
  await phone.expectText(/^Read by/)
  await captureScreen(phone, 'announcement')

  await phone.tap(/^Read Jon/)
  await phone.expectText('Jon Tate')
  await captureScreen(phone, 'announcement-receipts')

  await phone.tap('Back', 'Edit announcement')
  await phone.expectText('Send to')
  await captureScreen(phone, 'announcement-form')

  await phone.tap('Back')
  await postAnnouncement(await signInAs('omar'), 'Side gate is locked')
  await phone.expectText('Side gate is locked')
  await captureScreen(phone, 'alert-banner')
})

test('home of a new church', async ({ openPhone }) => {
  const phone = await openPhone()
  await phone.setFakeState('notificationPermission', 'undetermined')
  await createChurch(phone)
  await phone.expectText('Set up your team')
  await captureScreen(phone, 'home-new-church')

  await phone.findControl('Not now').scrollIntoViewIfNeeded()
  await captureScreen(phone, 'home-prompts')

  await phone.tap('Alerts')
  await phone.expectText('No alerts')
  await captureScreen(phone, 'alerts-empty')
})

test('the states of a list', async ({ signInAs }) => {
  const phone = await signInAs('dana')
  const failRequests = await holdRequests(phone, ANNOUNCEMENT_LIST_URL)
  await phone.tap('See all announcements')
  await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
  await captureScreen(phone, 'state-loading')

  failRequests()
  await phone.expectText('This didn’t load')
  await captureScreen(phone, 'state-error')

  await phone.page.route(ANNOUNCEMENT_LIST_URL, (route) =>
    route.fulfill({ status: 403, json: { code: 'forbidden' } }),
  )
  await phone.tap('Retry')
  await phone.expectText('No access')
  await captureScreen(phone, 'state-no-access')

  await phone.tap('Go back')
  await phone.setConnected(false)
  await phone.tap('More', 'Settings', 'Signed-in devices')
  await phone.expectText('Not available offline')
  await captureScreen(phone, 'state-offline')
})

test('the states of a form', async ({ signInAs }) => {
  const phone = await signInAs('dana', { withContent: false })
  await phone.tap('Post an announcement')
  await phone.type('Title', 'Side gate is locked')
  await phone.type('Message', 'Use the north doors this week.')
  const failRequests = await holdRequests(phone, ANNOUNCEMENT_LIST_URL)
  await phone.tap('Post')
  await captureScreen(phone, 'state-saving')

  failRequests()
  await phone.expectText(/^Something went wrong/)
  await captureScreen(phone, 'state-save-failed')

  await phone.tap('Back')
  await phone.expectText('Leave without saving?')
  await captureScreen(phone, 'state-discard')
})

test('recovery from a crash', async ({ signInAs }) => {
  const phone = await signInAs('dana')
  const announcementWithoutAuthor = { id: 'malformed' }
  await phone.page.route(ANNOUNCEMENT_LIST_URL, (route) =>
    route.fulfill({ json: { items: [announcementWithoutAuthor], nextCursor: null } }),
  )
  await phone.tap('See all announcements')
  await phone.expectText('Reopen Watchpost')
  await captureScreen(phone, 'recovery')
})
