import { postAnnouncement } from '../support/announcements'
import { expect, SAMPLE_PHOTO_PATH, test } from '../support/fixtures'
import type { Phone } from '../support/Phone'

const WITHOUT_CONTENT = { withContent: false }

async function readMembership(phone: Phone) {
  return (await (await phone.callApi('GET', '/me')).json()).membership
}

test('acceptance 11: a denied permission shows “Off in system settings” with a link', async ({
  signInAs,
}) => {
  const member = await signInAs('maria', WITHOUT_CONTENT)
  await member.setFakeState('notificationPermission', 'blocked')
  await member.restart()

  await member.tap('More', 'Settings')
  await member.expectText('Off in system settings')
  await member.tap('Open system settings')
  expect(await member.page.evaluate(() => localStorage.hasOpenedSystemSettings)).toBe('true')

  await member.setFakeState('notificationPermission', 'granted')
  await member.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  await member.expectText('On')
})

test('acceptance 12: with profile photos disabled, Profile has no upload control', async ({
  signInAs,
}) => {
  const admin = await signInAs('dana', WITHOUT_CONTENT)
  const member = await signInAs('maria')
  await member.tap('Your profile')
  await expect(member.findControl('Add photo')).toBeVisible()

  await admin.tap('More', 'Settings', /^Organization/, 'Allow profile photos')

  await expect(member.findControl(/photo/i)).toHaveCount(0)
  await member.expectText('Your details')
})

test('a photo picked offline is sent after a restart and a reconnect', async ({ signInAs }) => {
  const member = await signInAs('maria', WITHOUT_CONTENT)
  await member.tap('Your profile')
  await member.setConnected(false)
  await member.tap('Add photo')
  await member.pickFiles('Choose from library', SAMPLE_PHOTO_PATH)
  await member.expectText(/waiting to send/)

  await member.restart()
  await member.tap('Your profile')
  await member.expectText(/waiting to send/)
  await member.setConnected(true)

  await expect(member.findControl('Change photo')).toBeVisible()
  expect((await readMembership(member)).photoUrl).not.toBeNull()
  await member.tap('Remove photo', 'Remove')
  await expect(member.findControl('Add photo')).toBeVisible()
})

test('a member edits their name and phone', async ({ signInAs }) => {
  const member = await signInAs('maria', WITHOUT_CONTENT)

  await member.tap('Your profile', 'Edit profile')
  await member.type('Name', 'María Bell-Ortega')
  await member.type('Phone', '312 555 0199')
  await member.tap('Save')

  await member.expectText('María Bell-Ortega')
  await member.expectText('312 555 0199')
})

test('alert toggles work within what the church enables', async ({ signInAs }) => {
  const admin = await signInAs('dana', WITHOUT_CONTENT)
  const member = await signInAs('maria')
  await member.tap('More', 'Settings', 'Announcements')
  await expect
    .poll(async () => (await member.callApi('GET', '/me/alert-preferences')).json())
    .toContainEqual({ kind: 'announcement', isEnabled: false, isEnabledByChurch: true })
  await postAnnouncement(admin, 'Side gate is locked')
  expect((await (await member.callApi('GET', '/alerts')).json()).items).toEqual([])

  await admin.tap('More', 'Settings', /^Organization/, 'Calls for help')
  await admin.expectText(/Get help will disappear for your whole team/)
  await admin.tap('Turn off')

  await member.expectText('Turned off for your whole church')
  await expect(member.findControl('Calls for help')).toBeDisabled()
})

test('an admin changes the emergency number and confirms report sharing', async ({ signInAs }) => {
  const admin = await signInAs('dana', WITHOUT_CONTENT)
  await admin.tap('More', 'Settings', /^Organization/, /^Emergency number/)
  await admin.type('Emergency number', '112')
  await admin.tap('Save')
  await admin.expectText('Church details saved')

  await admin.tap('Share reports team-wide')
  await admin.expectText(/0 submitted reports to 9 members/)
  await admin.tap('Share reports')

  await expect(admin.findControl('Share reports team-wide')).toBeChecked()
  expect((await readMembership(admin)).church).toMatchObject({
    emergencyNumber: '112',
    shareReportsTeamWide: true,
  })
})

test('a remote sign-out returns the other phone to sign-in', async ({ signInAs }) => {
  const lostPhone = await signInAs('maria', WITHOUT_CONTENT)
  const phone = await signInAs('maria')

  await phone.tap('More', 'Settings', 'Signed-in devices', 'Sign out Test login', 'Sign out')

  await expect(lostPhone.findControl('Send code')).toBeVisible()
  await expect(phone.findControl('Sign out Test login')).toHaveCount(0)
})
