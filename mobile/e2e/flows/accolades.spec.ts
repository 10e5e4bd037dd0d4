import { test } from '../support/fixtures'
import { createCprAccolade, EMPTY_CHURCH, formatDayFromToday } from './staffingSetup'

test('an admin defines and grants an accolade, and its holder sees it', async ({ signInAs }) => {
  const admin = await signInAs('dana', EMPTY_CHURCH)
  const member = await signInAs('maria')
  await member.tap('More', /Maria Bell/)
  await member.expectText('No accolades yet')

  await admin.tap('More', /^Members/, /Maria Bell/, 'Grant an accolade', 'Add accolade')
  await admin.type('Name', 'First aid')
  await admin.tap('It expires', 'Save')
  await admin.tap('First aid', 'Grant accolade')

  await admin.expectText(/^Valid until/)
  await member.expectText('First aid')
})

test('an expired accolade is renewed and then revoked', async ({ signInAs }) => {
  const admin = await signInAs('dana', EMPTY_CHURCH)
  await createCprAccolade(admin, [])
  await admin.tap('More', /^Members/, /Maria Bell/, 'Grant an accolade', 'CPR')
  await admin.pickDateTime(/^Date earned/, formatDayFromToday(-400))
  await admin.tap('Grant accolade')
  await admin.expectText(/^Expired /)

  await admin.tap(/^CPR Earned/, /^Renew/)
  await admin.expectText('Renew CPR')
  await admin.tap('Renew')
  await admin.expectText(/^Valid until/)

  await admin.tap(/^CPR Earned/, 'Revoke')
  await admin.expectText('Revoke CPR?')
  await admin.tap('Revoke')
  await admin.expectText('No accolades yet')
})

test('a new validity period asks first, and changes each expiry', async ({ signInAs }) => {
  const admin = await signInAs('dana', EMPTY_CHURCH)
  await createCprAccolade(admin, ['Maria Bell'])

  await admin.tap('More', /^Members/, 'Accolades', /^CPR/)
  await admin.type('Months it lasts', '1')
  await admin.tap('Save')
  await admin.expectText('Change when CPR expires?')
  await admin.tap('Change expiry')

  await admin.expectText('Lasts 1 month · 1 person holds it')
  await admin.tap('Back')
  await admin.expectText(/^CPR expired /)
})

test('deleting an edited accolade names who loses it, and asks only once', async ({ signInAs }) => {
  const admin = await signInAs('dana', EMPTY_CHURCH)
  await createCprAccolade(admin, ['Maria Bell', 'Jon Tate'])

  await admin.tap('More', /^Members/, 'Accolades', /^CPR/)
  await admin.type('Name', 'CPR and AED')
  await admin.tap('Delete accolade')
  await admin.expectText(/^2 people will lose it/)
  await admin.tap('Delete')

  await admin.expectText('No accolades yet')
  await admin.expectNoText('Leave without saving?')
})
