import { captureScreen } from '../support/capture'
import { test } from '../support/fixtures'

test('watchlist', async ({ signInAs }) => {
  const phone = await signInAs('omar')
  await phone.setFakeState('unlockResult', 'noScreenLock')
  await phone.tap('More', /^Watchlist/)
  await phone.expectText('Set a screen lock first')
  await captureScreen(phone, 'watchlist-no-screen-lock')

  await phone.setFakeState('unlockResult', 'refused')
  await phone.tap('Try again')
  await captureScreen(phone, 'watchlist-locked')

  await phone.setFakeState('unlockResult', 'unlocked')
  await phone.tap('Unlock')
  await phone.expectText('High risk')
  await captureScreen(phone, 'watchlist')

  await phone.tap(/^Gray hoodie/)
  await phone.expectText('Notes')
  await captureScreen(phone, 'watchlist-subject')
  await phone.tap('Open photo 1')
  await captureScreen(phone, 'watchlist-photo')
  await phone.tap('Close', 'Edit')
  await phone.findControl('Add photo').scrollIntoViewIfNeeded()
  await captureScreen(phone, 'watchlist-form')
  await phone.tap('Back', 'Add note')
  await captureScreen(phone, 'watchlist-note')

  await phone.tap('Back', /^Person trying car doors/, /^Linked to a watchlist entry/)
  await phone.expectText('High risk')
  await captureScreen(phone, 'watchlist-link')

  await phone.setConnected(false)
  await phone.expectText('Not available offline')
  await captureScreen(phone, 'watchlist-offline')
})

test('an empty watchlist', async ({ signInAs }) => {
  const phone = await signInAs('omar', { withContent: false })
  await phone.setFakeState('unlockResult', 'unlocked')
  await phone.tap('More', /^Watchlist/)
  await phone.expectText('Nobody on the watchlist')
  await captureScreen(phone, 'watchlist-empty')
})
