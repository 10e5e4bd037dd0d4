import { captureScreen } from '../support/capture'
import { holdToSend, raiseEmergency } from '../support/duty'
import { test } from '../support/fixtures'

test('emergency', async ({ signInAs }) => {
  const maria = await signInAs('maria')
  const omar = await signInAs('omar')
  // Offline, so that the emergency stays unseen at first.
  await omar.setConnected(false)
  await maria.tap('Get help')
  await captureScreen(maria, 'emergency-raise-empty')
  await maria.tap('Medical')
  await maria.type('Where? (optional)', 'Lobby steps')
  await captureScreen(maria, 'emergency-raise')
  await maria.tap('Send without holding')
  await captureScreen(maria, 'emergency-confirm')
  await maria.tap('Cancel')

  await maria.setConnected(false)
  await holdToSend(maria)
  await maria.expectText(/^Not confirmed/)
  await captureScreen(maria, 'emergency-unconfirmed')

  await maria.setConnected(true)
  await maria.tap('Retry')
  await maria.expectText(/^Nobody has seen/)
  await captureScreen(maria, 'emergency-unseen')

  await omar.setConnected(true)
  await omar.expectText(/^Seen by 1/)
  await captureScreen(omar, 'emergency-received')

  await omar.tap('I’m responding', 'Add update')
  await omar.type('Update', 'She is awake. Bring the first aid kit.')
  await captureScreen(omar, 'emergency-update')
  await omar.tap('Send update')
  await maria.expectText(/^Update from Omar/)
  await captureScreen(maria, 'emergency-sender')
  await captureScreen(omar, 'emergency-responding')

  await omar.tap('Back')
  await captureScreen(omar, 'emergency-home')

  await maria.tap('End alert')
  await captureScreen(maria, 'emergency-end')
  await maria.tap(/^Give the all-clear/)
  await maria.expectText('Write the report')
  await captureScreen(maria, 'emergency-ended')

  await raiseEmergency(omar, { type: 'missing_child', isDrill: true })
  await omar.tap(/^Drill · Help needed/)
  await captureScreen(omar, 'emergency-drill')

  await omar.setConnected(false)
  await omar.expectText(/^No signal/)
  await captureScreen(omar, 'emergency-offline')
})
