import { expect, SAMPLE_PHOTO_PATH, test } from '../support/fixtures'
import type { Phone } from '../support/Phone'

const ALIAS = 'Gray hoodie, north lot'

async function findSubjectId(phone: Phone): Promise<string> {
  const response = await phone.callApi('GET', '/watchlist/subjects?search=hoodie')
  return (await response.json()).items[0].id
}

test('acceptance 3: a member has no watchlist, and the server refuses', async ({ signInAs }) => {
  const subjectId = await findSubjectId(await signInAs('omar'))
  const phone = await signInAs('maria')
  await phone.tap('More')
  await phone.expectText('Settings')

  await phone.expectNoText('Watchlist')
  const response = await phone.callApi('GET', `/watchlist/subjects/${subjectId}`)
  expect(response.status()).toBe(403)
  expect(await response.json()).toMatchObject({ code: 'forbidden' })
})

test('acceptance 4: a subject opens after the unlock, and is audited', async ({ signInAs }) => {
  const phone = await signInAs('omar')
  await phone.setFakeState('unlockResult', 'refused')
  await phone.tap('More', /^Watchlist/)
  await phone.expectText(/^It didn’t unlock/)
  await phone.expectNoText(ALIAS)

  await phone.setFakeState('unlockResult', 'unlocked')
  await phone.tap('Unlock', /^Gray hoodie/)
  await phone.expectText(/^Man of about 40/)

  const adminPhone = await signInAs('dana')
  const response = await adminPhone.callApi('GET', '/audit-log?action=subject_viewed')
  expect((await response.json()).items).toMatchObject([
    { actorName: 'Omar Reyes', targetId: await findSubjectId(phone) },
  ])
})

test('a leader adds, edits, notes, finds, archives and restores', async ({ signInAs }) => {
  const phone = await signInAs('omar', { withContent: false })
  await phone.tap('More', /^Watchlist/, 'Add entry')
  await phone.type('Name or alias', 'Red van')
  await phone.tap('High', 'Add photo')
  await phone.pickFiles('Choose from library', SAMPLE_PHOTO_PATH)
  await expect(phone.findControl('Remove photo 1')).toBeVisible()
  await phone.tap('Save', /^Red van/, 'Open photo 1', 'Close')

  await phone.tap('Edit', 'Remove photo 1', 'Low', 'Save', 'Add note')
  await phone.type('Note', 'Parked by the café.')
  await phone.tap('Save note')
  await phone.expectText('Parked by the café.')
  await phone.expectText('Low risk')
  await expect(phone.findControl('Open photo 1')).toHaveCount(0)

  await phone.tap('Archive entry', 'Archive entry')
  await phone.expectText(/^This entry is archived/)
  await phone.tap('Back')
  await phone.expectText('Nobody on the watchlist')
  await phone.tap('Archived')
  await phone.type('Search the watchlist', 'truck')
  await phone.expectText('Nothing matches')
  await phone.type('Search the watchlist', 'cafe')
  await phone.tap(/^Red van/, 'Restore entry')
  await expect(phone.findControl('Archive entry')).toBeVisible()
})

test('a linked report names its subject only behind the unlock', async ({ signInAs }) => {
  const phone = await signInAs('omar')
  await phone.tap('More', /^Watchlist/, /^Gray hoodie/)
  await phone.setFakeState('unlockResult', 'refused')
  await phone.tap(/^Person trying car doors/)
  await phone.expectText('Linked to a watchlist entry')
  await expect(phone.page.getByText(ALIAS)).toHaveCount(0)

  await phone.tap(/^Linked to a watchlist entry/)
  await phone.expectText(/^It didn’t unlock/)
  await phone.setFakeState('unlockResult', 'unlocked')
  await phone.tap('Unlock', 'Remove link', 'Remove link', /^Link to watchlist/, /^Custody order/)
  await phone.expectText('Unlock to see or change it.')

  await phone.setFakeState('unlockResult', 'refused')
  await phone.tap('Back')
  await phone.expectText('The watchlist is locked')
})

test('a leader links a subject from the report form', async ({ signInAs }) => {
  const phone = await signInAs('omar')

  await phone.tap('New report', /^Link to watchlist/, /^Gray hoodie/)

  await phone.expectText('Unlock to see or change it.')
  await expect(phone.page.getByText(ALIAS)).toHaveCount(0)
})

test('going offline hides a form and keeps its text', async ({ signInAs }) => {
  const phone = await signInAs('omar', { withContent: false })
  await phone.tap('More', /^Watchlist/, 'Add entry')
  await phone.type('Name or alias', 'Red van')

  await phone.setConnected(false)
  await phone.expectText('Not available offline')
  await expect(phone.findField('Name or alias')).toHaveCount(0)

  await phone.setConnected(true)
  await expect(phone.findField('Name or alias')).toHaveValue('Red van')
})
