import { expect, SAMPLE_PHOTO_PATH, test } from '../support/fixtures'
import {
  fileReport,
  fillReport,
  listServerIncidents,
  NARRATIVE,
  openIncidents,
} from '../support/incidents'

const EMPTY_CHURCH = { withContent: false }

test('acceptance 7: a follow-up shows under the unchanged report', async ({ signInAs }) => {
  const maria = await signInAs('maria', EMPTY_CHURCH)
  await maria.tap('New report')
  await fillReport(maria)
  await maria.tap('Review report')
  await maria.expectText(/^Only you, leaders and admins will be able to read this/)
  await maria.tap('Submit report')
  await maria.expectText('No follow-ups yet.')

  const omar = await signInAs('omar')
  await openIncidents(omar)
  await omar.tap(/^Medical · Lobby steps/, 'Add follow-up')
  await omar.expectText(/^Only Maria Bell, leaders and admins/)
  await omar.type('Follow-up', 'It is a sprain. Mats are down.')
  await omar.tap('Add follow-up')
  await omar.expectText('Follow-up added')
  await omar.tap('Close report')

  await maria.expectText(/^Closed by Omar Reyes/)
  await maria.expectText('Maria Bell')
  const narrativeBox = await maria.findText(NARRATIVE).boundingBox()
  const followUpBox = await maria.findText('It is a sprain. Mats are down.').boundingBox()
  expect(followUpBox!.y).toBeGreaterThan(narrativeBox!.y)
  await expect(maria.findControl('Add follow-up')).toHaveCount(0)
})

test('acceptance 8: a member sees all reports only with team-wide sharing', async ({
  signInAs,
}) => {
  const dana = await signInAs('dana', EMPTY_CHURCH)
  const maria = await signInAs('maria')
  await fileReport(dana, { title: 'Filed by Dana' })
  await fileReport(maria, { title: 'Filed by Maria' })
  await openIncidents(maria)
  await maria.expectText('Filed by Maria')
  await maria.expectNoText('Filed by Dana')

  await dana.callApi('PATCH', '/church', { shareReportsTeamWide: true })

  await maria.expectText('Filed by Dana')
  await maria.expectText('Filed by Maria')
})

test('acceptance 9: a draft written offline is found and synced', async ({ signInAs }) => {
  const maria = await signInAs('maria', EMPTY_CHURCH)
  await openIncidents(maria)
  await maria.setConnected(false)
  await maria.tap('New report')
  await maria.type('What happened', NARRATIVE)
  await maria.expectText('Saved on this phone')
  await maria.restart()

  await maria.setConnected(true)
  await openIncidents(maria)
  await maria.tap(/^Drafts/)
  await maria.type('Search reports', '%')
  await maria.expectText('Nothing matches')
  await maria.type('Search reports', 'cafe')

  await maria.expectText(NARRATIVE)
  await maria.expectText('Saved and synced')
  const drafts = await listServerIncidents(maria, 'tab=drafts&search=cafe')
  expect(drafts).toMatchObject([{ excerpt: NARRATIVE }])
})

test('a report submitted offline arrives once, with its photo', async ({ signInAs }) => {
  const maria = await signInAs('maria', EMPTY_CHURCH)
  await maria.tap('New report')
  await expect(maria.findControl('Campus: Main Campus')).toBeVisible()
  await maria.setConnected(false)
  await fillReport(maria)
  await maria.tap('Add photo')
  await maria.pickFiles('Choose from library', SAMPLE_PHOTO_PATH)
  await maria.tap('Review report', 'Submit report')
  await maria.expectText('Waiting to send')

  await maria.restart()
  await openIncidents(maria)
  await maria.tap(/^Medical · Lobby steps.*Waiting to send/)
  await maria.setConnected(true)

  await maria.expectText(/^Report \d{4}-001$/)
  expect(await listServerIncidents(maria, 'tab=all')).toMatchObject([{ photoCount: 1 }])
  expect(await listServerIncidents(maria, 'tab=drafts')).toEqual([])
})

test('two phones that edit one draft keep both versions', async ({ signInAs }) => {
  const firstPhone = await signInAs('maria', EMPTY_CHURCH)
  const secondPhone = await signInAs('maria')
  await firstPhone.tap('New report')
  await firstPhone.type('What happened', 'The first version')
  await openIncidents(secondPhone)
  await secondPhone.tap(/^Drafts/, /The first version/)

  await firstPhone.type('What happened', 'Edited on the first phone')
  await expect
    .poll(() => listServerIncidents(firstPhone, 'tab=drafts'))
    .toMatchObject([{ excerpt: 'Edited on the first phone' }])
  await secondPhone.type('What happened', 'Edited on the second phone')
  await secondPhone.expectText(/Both versions are kept/)
  await secondPhone.tap('Back')

  await secondPhone.expectText('Edited on the first phone')
  await secondPhone.expectText('Edited on the second phone')
  await secondPhone.tap(/Edited on the first phone/, 'Delete draft', 'Delete')
  await expect
    .poll(() => listServerIncidents(firstPhone, 'tab=drafts'))
    .toMatchObject([{ excerpt: 'Edited on the second phone' }])
})

test('a watchlist link made on the form stays on the report', async ({ signInAs }) => {
  const omar = await signInAs('omar')
  await omar.tap('New report')
  await fillReport(omar)

  await omar.tap(/^Link to watchlist/, /^Custody order/)
  await omar.expectText('Linked to a watchlist entry')
  await expect(omar.findField('What happened')).toHaveValue(NARRATIVE)
  await omar.tap('Review report', 'Submit report')

  await omar.expectText('No follow-ups yet.')
  await omar.expectText('Linked to a watchlist entry')
})

test('an admin filters reports, exports one, and finds that in the audit log', async ({
  signInAs,
}) => {
  const dana = await signInAs('dana', EMPTY_CHURCH)
  await fileReport(dana, { title: 'Stolen bicycle', category: 'theft' })
  await fileReport(dana, { title: 'Propped door' })
  await openIncidents(dana)
  await dana.expectText('Propped door')
  await dana.tap('Filters', /^Category/, 'Theft')
  await dana.expectNoText('Propped door')

  const download = dana.page.waitForEvent('download')
  await dana.tap(/^Stolen bicycle/, 'Export report', /^Share as PDF/)
  expect((await download).suggestedFilename()).toMatch(/^incident-report-\d{4}-001\.pdf$/)

  await dana.tap('Close report')
  await dana.expectText(/^Closed by/)
  await dana.tap('Back', 'Back', /^Settings/, /^Organization/, /^Audit log/)
  await dana.expectText('Closed a report')
  await dana.tap(/^Person/, 'Dana Whitlock', /^Dates/, 'Last 7 days', /^Action/)
  await dana.type('Search', 'exported a')
  await dana.tap('Exported a report')
  await dana.expectNoText('Closed a report')
  await dana.expectText(/^Report \d{4}-001$/)
})
