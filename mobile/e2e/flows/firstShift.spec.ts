import { createChurch, generateEmail, signUp } from '../support/accounts'
import { test } from '../support/fixtures'
import { inviteMember } from '../support/members'

test('a director creates a church and schedules a volunteer, who joins and accepts', async ({
  openPhone,
}) => {
  const email = generateEmail()
  const director = await openPhone()
  await createChurch(director, 'Hillside Chapel')
  await director.tap('More', /^Members/)
  const inviteCode = await inviteMember(director, 'Pat Lee', email)

  await director.tap('Back', 'Back', 'Schedule', 'Add event')
  await director.type('Title', 'Morning service')
  await director.tap('Create event', 'Add shift')
  await director.type('Role', 'Front doors')
  await director.tap('Save', 'Assign Front doors', 'Assign Pat Lee')
  await director.expectText('Not answered')

  const volunteer = await openPhone()
  await signUp(volunteer, email, 'Pat Lee')
  await volunteer.type('Invite code', inviteCode)
  await volunteer.tap('Join church')
  await volunteer.expectText('Hillside Chapel')
  await volunteer.tap(/^Accept Front doors/)

  await volunteer.expectText(/^You’re on Front doors/)
  await director.expectText(/1 of 1 accepted/)
})
