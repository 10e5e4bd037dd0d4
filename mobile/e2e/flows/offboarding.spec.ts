import { readFile } from 'node:fs/promises'

import { generateEmail, signUp } from '../support/accounts'
import { expect, test } from '../support/fixtures'
import { assignWork, findMember } from '../support/members'

test('deactivating shows its effects and ends access, and reactivating restores it', async ({
  signInAs,
}) => {
  const admin = await signInAs('dana', { withContent: false })
  const omar = await signInAs('omar')
  await assignWork(admin, await findMember(admin, 'Omar'))

  await admin.tap('More', /^Members/)
  await admin.type('Search by name or e-mail', 'omar')
  await admin.tap(/^Omar Reyes/, /^Deactivate See/)
  await admin.expectText('1 upcoming shift reopens')
  await admin.expectText('1 open task is unassigned')
  await admin.tap(/^Audit trail/)
  await admin.expectText('Audit log')
  await admin.tap('Back', 'Deactivate Omar')
  await omar.expectText(/^An admin has turned off your access/)

  await admin.tap('Reactivate')
  await admin.expectText('Reactivate Omar Reyes?')
  await admin.tap('Reactivate')
  await admin.expectText('Omar Reyes was reactivated.')
  await omar.restart()
  await expect(omar.findControl('More')).toBeVisible()
})

test('the last admin must hand over before leaving', async ({ signInAs }) => {
  const admin = await signInAs('dana', { withContent: false })

  await admin.tap('More', /^Settings/, /^Leave church/, 'Choose a new admin')
  await admin.tap(/^Evelyn Brandt/, 'Role and campuses', 'Admin', 'Save')
  await admin.expectText('Changes saved.')
  await admin.tap('Back', 'Back', 'Leave church')
  await admin.expectText('Leave Grace Fellowship?')
  await admin.tap('Leave church')

  await admin.expectText('Join your church')
  await admin.expectNoText(/^An admin has turned off your access/)
})

test('a member deletes their account', async ({ signInAs }) => {
  const admin = await signInAs('dana', { withContent: false })
  const maria = await signInAs('maria')

  await maria.tap('More', /^Settings/, /^Delete my account/, 'Delete my account')
  await maria.expectText('Delete your account?')
  await maria.tap('Delete my account')

  await maria.expectText('Your account was deleted.')
  await expect(maria.findControl('Send code')).toBeVisible()
  await maria.expectNoText(/^You were signed out/)
  expect(await findMember(admin, 'Maria')).toBeUndefined()
})

test('a user with no church deletes their account', async ({ openPhone }) => {
  const phone = await openPhone()
  await signUp(phone, generateEmail(), 'Pat Lee')

  await phone.tap('Delete my account')
  await phone.expectText('Delete your account?')
  await phone.tap('Delete my account')

  await phone.expectText('Your account was deleted.')
  await expect(phone.findControl('Send code')).toBeVisible()
})

test('an admin exports the members as CSV', async ({ signInAs }) => {
  const admin = await signInAs('dana', { withContent: false })
  await admin.tap('More', /^Settings/, /^Organization/, /^Export/)

  const downloadEvent = admin.page.waitForEvent('download')
  await admin.tap('Export Members')
  const download = await downloadEvent

  expect(download.suggestedFilename()).toMatch(/^watchpost-members-\d{4}-\d\d-\d\d\.csv$/)
  expect(await readFile(await download.path(), 'utf8')).toContain('"Maria Bell"')
})
