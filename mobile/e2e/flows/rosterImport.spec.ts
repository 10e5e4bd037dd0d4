import { generateEmail } from '../support/accounts'
import { expect, test } from '../support/fixtures'
import { buildCsvFile, findMember } from '../support/members'

test('60 people go from file to invites in four taps, and only once', async ({ signInAs }) => {
  const admin = await signInAs('dana', { withContent: false })
  const rows = Array.from({ length: 60 }, (_, index) => `Person ${index},${generateEmail()}`)
  const file = buildCsvFile(['Name,E-mail', ...rows])
  await admin.tap('More', /^Members/)

  await admin.tap('Import roster')
  await admin.pickFiles('Choose a file', file)
  await admin.tap('Send 60 invites')
  await admin.expectText('60 invites on their way')

  await admin.tap('Done', 'Import roster')
  await admin.pickFiles('Choose a file', file)
  await admin.expectText('60 already here')
  await expect(admin.findControl('Nobody new to invite')).toBeDisabled()
})

test('pasted rows are marked, remapped, and kept when going back', async ({ signInAs }) => {
  const admin = await signInAs('dana', { withContent: false })
  const maria = await findMember(admin, 'Maria')
  const text = [
    'Name\tEmail\tReach me on',
    `José Müller\t${generateEmail()}\t312 555 0199`,
    `Maria Bell\t ${maria.email?.toUpperCase()} \t`,
    'Sam Cole\tsam.example.org\t',
  ].join('\n')

  await admin.tap('More', /^Members/, 'Import roster', 'Paste rows')
  await admin.type('Rows from your spreadsheet', text)
  await admin.tap('Check rows')
  await admin.expectText('Already a member')
  await admin.expectText('“sam.example.org” isn’t an e-mail address.')
  await admin.tap('Back')
  await expect(admin.findField('Rows from your spreadsheet')).toHaveValue(text)
  expect(await findMember(admin, 'José')).toBeUndefined()

  await admin.tap('Check rows', /^Columns/, /^Reach me on/, 'Phone', /^People/)
  await admin.expectText(/312 555 0199/)
  await admin.tap('Send 1 invite')
  await admin.expectText('1 invite on its way')
  expect(await findMember(admin, 'José')).toMatchObject({
    name: 'José Müller',
    phone: '312 555 0199',
  })
})

test('a new accolade claims its column, and its ambiguous dates are asked about', async ({
  signInAs,
}) => {
  const admin = await signInAs('dana', { withContent: false })
  const lines = ['Name;Email;CPR expires', `Ana Muñoz;${generateEmail()};03/04/2031`]

  await admin.tap('More', /^Members/, 'Import roster')
  await admin.pickFiles('Choose a file', buildCsvFile(lines, 'latin1'))
  await admin.expectText('Is this spelled right? Muñoz')
  await admin.tap('Yes, that’s right', 'Add an accolade', 'Add accolade')
  await admin.type('Name', 'CPR')
  await admin.tap('Save')
  await admin.expectNoText('New accolade')
  await admin.tap('Back')
  await admin.expectText('Row 2 says 03/04/2031. Which date is that?')
  await expect(admin.findControl('Send 1 invite')).toBeDisabled()
  await admin.tap('Apr 3, 2031', 'Send 1 invite')
  await admin.expectText('1 invite on its way')

  expect(await findMember(admin, 'Muñoz')).toMatchObject({
    accolades: [{ name: 'CPR', expiresOn: '2031-04-03' }],
  })
})
