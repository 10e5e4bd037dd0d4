import { captureScreen } from '../support/capture'
import { test } from '../support/fixtures'
import type { Phone } from '../support/Phone'

/** Opens the second listed event with `title`, which cannot be in progress. */
async function openListedEvent(phone: Phone, title: RegExp): Promise<void> {
  await phone.tap('Schedule', 'List')
  await phone.page.getByRole('button', { name: title }).nth(1).click()
  await phone.expectText('Shifts')
}

test('calendar views', async ({ signInAs }) => {
  const phone = await signInAs('dana')
  await phone.tap('Schedule', /^Sunday, .* events/)
  await captureScreen(phone, 'schedule-month')

  await phone.tap('Week', 'Next week')
  await phone.expectText('Family night')
  await captureScreen(phone, 'schedule-week')

  await phone.tap('List', 'Mine')
  await captureScreen(phone, 'schedule-list-mine')

  await phone.tap(/^Type:/, 'Other', /^Campus:/, 'North Campus')
  await phone.expectText('Nothing matches')
  await captureScreen(phone, 'schedule-no-results')
})

test('a leader’s event, picker and rotation', async ({ signInAs }) => {
  const phone = await signInAs('dana')
  await openListedEvent(phone, /^Morning service/)
  await captureScreen(phone, 'schedule-event-leader')

  await phone.tap('Assign Medical')
  await phone.expectText('Best fit')
  await captureScreen(phone, 'schedule-assign')

  await phone.type('Search people', 'zebedee')
  await phone.expectText('Nothing matches')
  await captureScreen(phone, 'schedule-assign-no-results')

  await phone.type('Search people', 'evelyn')
  await phone.tap('Assign Evelyn Brandt')
  await captureScreen(phone, 'schedule-assign-override')

  await phone.tap('Cancel', 'Close', 'Options for Medical')
  await captureScreen(phone, 'schedule-shift-menu')

  await phone.tap('Edit shift')
  await phone.expectText('Required accolades')
  await captureScreen(phone, 'schedule-shift-form')

  await phone.tap('Back', 'Edit event')
  await captureScreen(phone, 'schedule-event-form')

  await phone.tap('Back', 'Cancel event', /^This and following/)
  await captureScreen(phone, 'schedule-cancel-scope')

  await phone.tap('Close', 'Back')
  await openListedEvent(phone, /^Family night/)
  await phone.tap('Options for Children’s wing', /^Edit rotation/)
  await phone.expectText('Show more turns')
  await captureScreen(phone, 'schedule-rotation')

  await phone.findText('Preview').evaluate((heading) => heading.scrollIntoView())
  await captureScreen(phone, 'schedule-rotation-preview')
})

test('a member’s shifts', async ({ signInAs }) => {
  const phone = await signInAs('maria')
  await phone.findText('Next shifts').evaluate((heading) => heading.scrollIntoView())
  await captureScreen(phone, 'schedule-next-shifts')

  await phone.tap('Schedule', 'Mine')
  await openListedEvent(phone, /^Morning service/)
  await captureScreen(phone, 'schedule-event-member')

  await phone.setConnected(false)
  await phone.expectText(/You’re offline/)
  await captureScreen(phone, 'schedule-event-offline')
})

test('an empty schedule', async ({ signInAs }) => {
  const phone = await signInAs('dana', { withContent: false })
  await phone.tap('Schedule')
  await phone.expectText('Nothing is scheduled on this day.')
  await captureScreen(phone, 'schedule-month-empty')

  await phone.tap('List')
  await phone.expectText('Nothing coming up')
  await captureScreen(phone, 'schedule-list-empty')

  await phone.tap('Add event', 'Create event')
  await phone.expectText('This is needed.')
  await captureScreen(phone, 'schedule-event-form-invalid')

  await phone.type('Title', 'Christmas Eve candlelight service and community supper')
  await phone.tap(/^Repeats/)
  await captureScreen(phone, 'schedule-repeat-options')

  await phone.tap(/^Monthly on the (first|second|third|fourth|fifth)/, 'Create event')
  await phone.expectText('No shifts yet')
  await captureScreen(phone, 'schedule-event-empty')
})
