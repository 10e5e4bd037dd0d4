import { captureScreen } from '../support/capture'
import { SAMPLE_PHOTO_PATH, test } from '../support/fixtures'

test('settings and organization', async ({ signInAs }) => {
  await signInAs('dana')
  const phone = await signInAs('dana')
  await phone.setFakeState('notificationPermission', 'blocked')
  await phone.restart()
  await phone.tap('More', 'Settings')
  await phone.expectText('Calls for help')
  await captureScreen(phone, 'settings')
  await phone.findText(/^Watchpost \d/).scrollIntoViewIfNeeded()
  await captureScreen(phone, 'settings-appearance')

  await phone.tap('Signed-in devices')
  await phone.expectText('This phone')
  await captureScreen(phone, 'settings-devices')

  await phone.tap('Back', /^Organization/)
  await captureScreen(phone, 'organization')
  await phone.tap('Share reports team-wide')
  await phone.expectText('Share reports')
  await captureScreen(phone, 'organization-sharing')
  await phone.tap('Cancel', /^Church name/)
  await captureScreen(phone, 'organization-details')
})

test('profile', async ({ signInAs }) => {
  const phone = await signInAs('maria')
  await phone.tap('Your profile')
  await phone.expectText('Member · Main Campus')
  await captureScreen(phone, 'profile')

  await phone.tap('Edit profile')
  await captureScreen(phone, 'profile-form')

  await phone.tap('Back')
  await phone.setConnected(false)
  await phone.tap('Add photo')
  await phone.pickFiles('Choose from library', SAMPLE_PHOTO_PATH)
  await phone.expectText(/waiting to send/)
  await captureScreen(phone, 'profile-photo-waiting')
})
