import { createChurch } from '../support/accounts'
import { postAnnouncement } from '../support/announcements'
import { captureScreen } from '../support/capture'
import { test } from '../support/fixtures'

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

  await phone.tap('Alerts')
  await phone.expectText('No alerts')
  await captureScreen(phone, 'alerts-empty')
})
