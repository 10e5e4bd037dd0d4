import { generateEmail, requestCode } from '../support/accounts'
import { captureScreen } from '../support/capture'
import { test } from '../support/fixtures'

test('sign-in and onboarding', async ({ openPhone }) => {
  const phone = await openPhone()
  await phone.type('E-mail', 'dana@example.org')
  await captureScreen(phone, 'sign-in')

  const code = await requestCode(phone, generateEmail())
  await phone.type('Code', code === '111111' ? '222222' : '111111')
  await phone.expectText('Code wrong or expired')
  await captureScreen(phone, 'sign-in-code-refused')

  await phone.type('Code', code)
  await phone.type('Your name', 'Dana Whitlock')
  await captureScreen(phone, 'onboarding-name')

  await phone.tap('Continue')
  await phone.expectText('Join your church')
  await captureScreen(phone, 'onboarding-join')

  await phone.tap(/^Starting a team/, 'Create church')
  await phone.expectText('This is needed.')
  await captureScreen(phone, 'onboarding-create-invalid')

  await phone.tap(/^Time zone/)
  await phone.type('Search', 'chi')
  await captureScreen(phone, 'onboarding-time-zone')
})

test('menu', async ({ signInAs }) => {
  const phone = await signInAs('omar')
  await phone.tap('More')
  await phone.expectText('Leader · Main Campus')
  await captureScreen(phone, 'menu')

  await phone.setConnected(false)
  await phone.expectText(/You’re offline/)
  await captureScreen(phone, 'menu-offline')
})
