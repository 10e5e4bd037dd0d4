import { createChurch, generateEmail, signUp } from '../support/accounts'
import { expect, test } from '../support/fixtures'
import { findMember, inviteMember, readInviteCode } from '../support/members'

test('acceptance 2: an invite issued 8 days ago has expired, and a resent one works', async ({
  openPhone,
}) => {
  const email = generateEmail()
  const admin = await openPhone()
  await createChurch(admin, 'Hillside Chapel')
  await admin.tap('More', /^Members/)
  const expiredCode = await inviteMember(admin, 'Pat Lee', email)
  const { id } = await findMember(admin, email)
  await admin.callApi('POST', `/dev/invites/${id}/backdate?days=8`)

  const invitee = await openPhone()
  await signUp(invitee, email, 'Pat Lee')
  await invitee.type('Invite code', expiredCode)
  await invitee.tap('Join church')
  await invitee.expectText(/^Invite expired\./)

  await admin.restart()
  await admin.tap('More', /^Members/, /^Pat Lee.*Invite expired/, 'Resend invite')
  await invitee.type('Invite code', await readInviteCode(admin))
  await invitee.tap('Join church')
  await invitee.expectText('Hillside Chapel')
})

test('a promoted member can read the roster but not change it', async ({ signInAs }) => {
  const admin = await signInAs('dana', { withContent: false })
  const maria = await signInAs('maria')

  await admin.tap('More', /^Members/)
  await admin.type('Search by name or e-mail', 'maria')
  await admin.expectNoText('Jon Tate')
  await admin.tap(/^Maria Bell/, 'Role and campuses', 'Leader', 'North Campus', 'Save')
  await admin.expectText('Changes saved.')

  await maria.tap('More')
  await maria.expectText('Leader · Main Campus, North Campus')
  await maria.tap(/^Members/)
  await maria.type('Search by name or e-mail', 'theo')
  await expect(maria.findControl('Invite someone')).toHaveCount(0)
  await maria.tap(/^Theo Lindqvist/)
  await maria.expectText('Tap to e-mail')
  await maria.expectNoText('Invite code')
  await maria.expectNoText('Manage')
})

test('a cancelled invite leaves the roster', async ({ signInAs }) => {
  const admin = await signInAs('dana', { withContent: false })

  await admin.tap('More', /^Members/, 'Invited', /^Theo Lindqvist/, 'Cancel invite')
  await admin.expectText('Cancel the invite for Theo Lindqvist?')
  await admin.tap('Cancel invite')

  await admin.expectText('No open invites')
})

test('an admin adds, renames and archives a campus', async ({ signInAs }) => {
  const admin = await signInAs('dana', { withContent: false })

  await admin.tap('More', /^Settings/, /^Organization/, /^Campuses/, 'Add campus')
  await admin.type('Campus name', 'East Campus')
  await admin.type('Street address', '9 Mill Road')
  await admin.tap('Save', /^East Campus.*9 Mill Road/)
  await admin.type('Campus name', 'Riverside')
  await admin.tap('Save', /^Riverside/, 'Archive campus')
  await admin.expectText('Archive Riverside?')
  await admin.tap('Archive campus')
  await admin.expectText(/^This campus is archived/)

  await admin.tap('Back')
  await admin.expectText('Archived')
})
