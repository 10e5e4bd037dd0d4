import { captureScreen } from '../support/capture'
import { test } from '../support/fixtures'

test('duty', async ({ signInAs }) => {
  const phone = await signInAs('omar')
  await phone.expectText('Check in')
  await captureScreen(phone, 'duty-home')

  await phone.tap('Check in', 'See who’s on duty')
  await phone.expectText(/^Checked in \(/)
  await captureScreen(phone, 'duty-roster')

  await phone.tap(/^Omar Reyes/)
  await captureScreen(phone, 'duty-actions')
})

test('an empty roster', async ({ signInAs }) => {
  const phone = await signInAs('omar', { withContent: false })
  await phone.tap(/^On duty now/)
  await phone.expectText('Nobody is on duty')
  await captureScreen(phone, 'duty-empty')
})
