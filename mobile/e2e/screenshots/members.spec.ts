import { createChurch } from '../support/accounts'
import { captureScreen } from '../support/capture'
import { test } from '../support/fixtures'
import { buildCsvFile } from '../support/members'

test('members', async ({ signInAs }) => {
  const phone = await signInAs('dana')
  await phone.tap('More', /^Members/)
  await phone.expectText('Evelyn Brandt')
  await captureScreen(phone, 'members')

  await phone.tap('Invite someone', 'Send invite')
  await phone.expectText('This is needed.')
  await captureScreen(phone, 'members-invite-invalid')

  await phone.tap('Back', 'Invited', /^Theo/)
  await phone.expectText('Invite code')
  await captureScreen(phone, 'member-invited')

  await phone.tap('Back', 'Deactivated')
  await phone.expectText('Nobody is deactivated')
  await captureScreen(phone, 'members-empty')

  await phone.tap('Team')
  await phone.type('Search by name or e-mail', 'zebedee')
  await phone.expectText('Nothing matches')
  await captureScreen(phone, 'members-no-results')

  await phone.type('Search by name or e-mail', 'omar')
  await phone.tap(/^Omar/)
  await phone.expectText('Tap to call')
  await captureScreen(phone, 'member')

  await phone.tap('Role and campuses')
  await captureScreen(phone, 'member-edit')

  await phone.tap('Back', /^Deactivate See/)
  await phone.expectText('What changes')
  await captureScreen(phone, 'member-deactivation')

  await phone.tap('Deactivate Omar')
  await phone.expectText('Reactivate')
  await captureScreen(phone, 'member-deactivated')

  await phone.setConnected(false)
  await phone.expectText(/You’re offline/)
  await captureScreen(phone, 'member-offline')
})

test('members while loading and after a failure', async ({ signInAs }) => {
  const phone = await signInAs('omar', { withContent: false })
  let releaseRequest = () => {}
  const requestRelease = new Promise<void>((resolve) => (releaseRequest = resolve))
  await phone.page.route('**/members?*', async (route) => {
    await requestRelease
    await route.fulfill({ status: 500, json: { code: 'internal_error' } })
  })
  await phone.tap('More', /^Members/)
  await captureScreen(phone, 'members-loading')

  releaseRequest()
  await phone.expectText('This didn’t load')
  await captureScreen(phone, 'members-error')
})

test('campuses and exports', async ({ signInAs }) => {
  const phone = await signInAs('dana', { withContent: false })
  await phone.tap('More', /^Settings/, /^Organization/, /^Campuses/)
  await phone.expectText(/^120 Example Road/)
  await captureScreen(phone, 'campuses')

  await phone.tap(/^North Campus/)
  await captureScreen(phone, 'campus-edit')

  await phone.tap('Archive campus')
  await phone.expectText('Archive North Campus?')
  await phone.tap('Archive campus')
  await phone.expectText('Restore campus')
  await captureScreen(phone, 'campus-archived')

  await phone.tap('Back', 'Back', /^Audit log/)
  await phone.expectText('Archived a campus')
  await captureScreen(phone, 'audit-log-campus')

  await phone.tap('Back', /^Export/)
  await captureScreen(phone, 'exports')
})

test('departure', async ({ signInAs }) => {
  const admin = await signInAs('dana')
  await admin.tap('More', /^Settings/, /^Leave church/)
  await admin.expectText('Hand over first')
  await captureScreen(admin, 'departure-handover')

  const member = await signInAs('maria')
  await member.tap('More', /^Settings/, /^Delete my account/)
  await member.expectText('What changes')
  await captureScreen(member, 'departure-delete')
})

test('a new church', async ({ openPhone }) => {
  const phone = await openPhone()
  await createChurch(phone)
  await phone.tap('More', /^Members/)
  await phone.expectText('It’s just you so far')
  await captureScreen(phone, 'members-new-church')

  await phone.tap('Accolades')
  await phone.expectText('No accolades yet')
  await captureScreen(phone, 'accolades-empty')
})

test('roster import', async ({ signInAs }) => {
  const phone = await signInAs('dana')
  await phone.tap('More', /^Members/, 'Import roster')
  await captureScreen(phone, 'import')

  await phone.pickFiles('Choose a file', buildCsvFile(['Name,Email']))
  await phone.expectText('This roster can’t be used')
  await captureScreen(phone, 'import-refused')

  await phone.tap('Start over', 'Paste rows')
  await captureScreen(phone, 'import-paste')

  await phone.tap('From a file')
  const lines = [
    'Name,Email,Mobile,Role,Campus,CPR expires,Radio training',
    'Ana Muñoz,ana.munoz@example.org,(312) 555-0141,Leader,North,03/04/2031,2025-05-01',
    'Sam Cole,sam.example.org,(312) 555-0142,Usher,Main,,',
    'Bartholomew Featherstonehaugh,bartholomew.featherstonehaugh@example.org,,,,,',
  ]
  await phone.pickFiles('Choose a file', buildCsvFile(lines, 'latin1'))
  await phone.expectText(/^Is this spelled right/)
  await captureScreen(phone, 'import-questions')

  await phone.tap('Yes, that’s right', 'Mar 4, 2031')
  await phone.expectText('CPR expires Mar 4, 2031')
  await captureScreen(phone, 'import-preview')

  await phone.tap(/^Columns/)
  await captureScreen(phone, 'import-columns')

  await phone.tap(/^Mobile/)
  await captureScreen(phone, 'import-column-sheet')

  await phone.tap('Close', 'Send 2 invites')
  await phone.expectText('2 invites on their way')
  await captureScreen(phone, 'import-result')
})
