import { captureScreen } from '../support/capture'
import { SAMPLE_PHOTO_PATH, test } from '../support/fixtures'
import { fillReport, openIncidents } from '../support/incidents'

test('reviewing reports', async ({ signInAs }) => {
  const phone = await signInAs('dana')
  await openIncidents(phone)
  await phone.expectText('Fall on the lobby steps')
  await captureScreen(phone, 'incidents')

  await phone.type('Search reports', 'flood')
  await phone.expectNoText('Fall on the lobby steps')
  await captureScreen(phone, 'incidents-no-results')
  await phone.type('Search reports', '')

  await phone.tap('Filters', /^Severity/, 'High', /^Dates/)
  await captureScreen(phone, 'incidents-dates')
  await phone.tap('Last 30 days')
  await captureScreen(phone, 'incidents-filters')

  await phone.tap(/^Fall on the lobby steps/)
  await phone.expectText('Follow-ups')
  await captureScreen(phone, 'incident')
  await phone.tap('Export report')
  await captureScreen(phone, 'incident-export')
  await phone.tap('Close', 'Close report')
  await phone.findControl('Reopen report').scrollIntoViewIfNeeded()
  await captureScreen(phone, 'incident-closed')

  await phone.tap('Add follow-up')
  await phone.type('Follow-up', 'The insurer has been told.')
  await captureScreen(phone, 'incident-follow-up')
  await phone.tap('Add follow-up')
  await phone.expectText('Follow-up added')

  await phone.tap('Back', 'Back', /^Settings/, /^Organization/, /^Audit log/)
  await phone.expectText('Closed a report')
  await captureScreen(phone, 'audit-log')
})

test('filing a report', async ({ signInAs }) => {
  const phone = await signInAs('maria')
  await openIncidents(phone)
  await phone.tap(/^Drafts/)
  await phone.expectText('Saved and synced')
  await captureScreen(phone, 'incidents-drafts')

  await phone.tap('New report')
  await phone.expectText('Saves as you type')
  await captureScreen(phone, 'incident-form')
  await phone.tap('Review report')
  await phone.expectText('Choose one.')
  await captureScreen(phone, 'incident-form-invalid')

  await fillReport(phone)
  await phone.page.route('**/media?*', (route) =>
    route.fulfill({ status: 415, json: { code: 'unsupported_file' } }),
  )
  await phone.tap('Add photo')
  await phone.pickFiles('Choose from library', SAMPLE_PHOTO_PATH)
  await phone.findControl('Retry').scrollIntoViewIfNeeded()
  await captureScreen(phone, 'incident-form-photo-failed')
  await phone.tap('Remove', 'Remove')

  await phone.tap('Review report')
  await phone.expectText(/^Check it over/)
  await captureScreen(phone, 'incident-review')

  await phone.setConnected(false)
  await phone.tap('Submit report')
  await phone.expectText('Waiting to send')
  await captureScreen(phone, 'incident-pending')
  await phone.tap('Back', 'All Reports')
  await captureScreen(phone, 'incidents-pending')
})

test('no reports', async ({ signInAs }) => {
  const phone = await signInAs('maria', { withContent: false })
  await openIncidents(phone)
  await phone.expectText('No reports yet')
  await captureScreen(phone, 'incidents-empty')
})
