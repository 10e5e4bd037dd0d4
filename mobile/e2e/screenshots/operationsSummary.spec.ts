import { captureScreen } from '../support/capture'
import { test } from '../support/fixtures'

test('operations summary', async ({ signInAs }) => {
  const phone = await signInAs('dana')
  await phone.tap('More', /^Readiness/)
  await phone.expectText(/things to fix$/)
  await captureScreen(phone, 'operations-summary')

  await phone.findText('Incidents by month').scrollIntoViewIfNeeded()
  await captureScreen(phone, 'operations-summary-backlog')

  await phone.findText('Next 7 days').scrollIntoViewIfNeeded()
  await captureScreen(phone, 'operations-summary-trends')
})

test('an operations summary without shifts', async ({ signInAs }) => {
  const phone = await signInAs('dana', { withContent: false })
  await phone.tap('More', /^Readiness/)
  await phone.expectText('Nothing is scheduled')
  await captureScreen(phone, 'operations-summary-empty')
})
