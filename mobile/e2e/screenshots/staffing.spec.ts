import { createEvent, formatTestDay, requestJson } from '../flows/scheduleSetup'
import {
  createAcceptedShift,
  createCprAccolade,
  EMPTY_CHURCH,
  formatDayFromToday,
} from '../flows/staffingSetup'
import { captureScreen } from '../support/capture'
import { test } from '../support/fixtures'

test('accolades', async ({ signInAs }) => {
  const phone = await signInAs('dana')
  await phone.tap('More', /^Members/, 'Accolades')
  await phone.expectText('De-escalation')
  await captureScreen(phone, 'accolades')

  await phone.tap(/^CPR/)
  await phone.type('Months it lasts', '300')
  await phone.tap('Save')
  await captureScreen(phone, 'accolade-form-invalid')

  await phone.tap('Back', 'Discard changes', 'Back')
  await phone.type('Search by name or e-mail', 'Omar')
  await phone.tap(/Omar Reyes/)
  await phone.expectText(/^Expired /)
  await captureScreen(phone, 'accolades-of-member')

  await phone.tap(/^CPR Earned/)
  await captureScreen(phone, 'accolade-menu')

  await phone.tap('Close', 'Grant an accolade', 'First aid')
  await captureScreen(phone, 'accolade-grant')
})

test('availability and cover requests', async ({ signInAs }) => {
  const leader = await signInAs('omar', EMPTY_CHURCH)
  const phone = await signInAs('maria')
  await createAcceptedShift(leader, phone)
  await phone.tap('More', /^My availability/)
  await phone.expectText('Every week')
  await captureScreen(phone, 'availability-empty')

  await phone.tap(/^Weeks of the month/, '4th', 'Limit my shifts')
  await captureScreen(phone, 'availability-preference')

  await phone.tap('Save', /^Add my shifts/)
  await phone.expectText('Your shifts in your calendar')
  await captureScreen(phone, 'calendar-feed-off')

  await phone.tap('Create my link')
  await phone.expectText('Your link is ready')
  await captureScreen(phone, 'calendar-feed')

  await phone.tap('Back', 'Add away dates')
  await phone.pickDateTime(/^First day/, formatTestDay(-2))
  await phone.pickDateTime(/^Last day/, formatTestDay(5))
  await captureScreen(phone, 'availability-away-form')

  await phone.tap('Save')
  await phone.expectText('8 days')
  await captureScreen(phone, 'availability')

  await phone.tap(/Medical.*Morning service/, 'Ask for cover: Medical')
  await phone.type('Note (optional)', 'Visiting my daughter that day.')
  await captureScreen(phone, 'cover-form')

  await phone.tap('Ask my teammates')
  await phone.expectText('You asked for cover')
  await captureScreen(phone, 'cover-asked')

  await leader.findControl(/^I’ll cover it/).scrollIntoViewIfNeeded()
  await captureScreen(leader, 'cover-on-home')
})

test('auto-fill', async ({ signInAs }) => {
  const phone = await signInAs('dana')
  await phone.tap('Schedule', 'Auto-fill open slots')
  await captureScreen(phone, 'auto-fill')

  await phone.tap('Choose dates')
  await phone.pickDateTime(/^First day/, formatDayFromToday(29))
  await captureScreen(phone, 'auto-fill-dates')

  await phone.tap('Propose people')
  await phone.expectText(/slots filled$/)
  await captureScreen(phone, 'auto-fill-proposal')

  await phone.tap('People')
  await captureScreen(phone, 'auto-fill-people')

  await phone.tap('Shifts', /, Medical, /, 'Replace with someone else')
  await phone.expectText('Needs a look')
  await captureScreen(phone, 'auto-fill-picker')

  await phone.tap('Close', 'Publish')
  await phone.expectText(/assignments\?$/)
  await phone.tap('Publish')
  await phone.expectText(/assignments published$/)
  await captureScreen(phone, 'auto-fill-published')
})

test('auto-fill with an open slot and a skipped person', async ({ signInAs }) => {
  const phone = await signInAs('dana', EMPTY_CHURCH)
  await phone.tap('Schedule', 'Auto-fill open slots', 'Propose people')
  await phone.expectText('Nothing to fill')
  await captureScreen(phone, 'auto-fill-empty')

  const requiredAccoladeIds = [await createCprAccolade(phone, ['Dana Whitlock', 'Jon Tate'])]
  await createEvent(phone, { shifts: [{ roleName: 'Medical', slotCount: 3, requiredAccoladeIds }] })
  await phone.tap('Change dates or campus', 'Propose people', /^Still open/)
  await captureScreen(phone, 'auto-fill-open')

  await requestJson(phone, 'PUT', '/me/serving-preference', { weeks: [4], monthlyMaximum: null })
  await phone.tap('Publish')
  await phone.expectText(/assignments\?$/)
  await phone.tap('Publish')
  await phone.expectText('Not assigned')
  await captureScreen(phone, 'auto-fill-skipped')
})
