import { captureScreen } from '../support/capture'
import { test } from '../support/fixtures'

test('duty', async ({ signInAs }) => {
  const phone = await signInAs('omar')
  await phone.expectText('Check in')
  await captureScreen(phone, 'duty-home')

  await phone.tap('Check in', 'See who’s on duty')
  await phone.expectText(/^Checked in \(/)
  await captureScreen(phone, 'duty-roster')
})
