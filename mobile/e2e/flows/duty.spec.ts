import { createImminentShift } from '../support/duty'
import { expect, test } from '../support/fixtures'

test('a leader checks a member in, and teammates can then call them', async ({ signInAs }) => {
  const omar = await signInAs('omar', { withContent: false })
  await createImminentShift(omar, ['Maria Bell', 'Jon Tate'])
  const maria = await signInAs('maria')
  await maria.tap('On duty now')
  await maria.expectText('Not checked in yet (2)')
  await expect(maria.findControl('Check in Jon Tate')).toBeHidden()

  await omar.tap(/^On duty now/, 'Check in Jon Tate')

  await expect(maria.findControl('Call Jon Tate')).toBeVisible()
})

test('a member undoes their check-in', async ({ signInAs }) => {
  const omar = await signInAs('omar', { withContent: false })
  await createImminentShift(omar, ['Omar Reyes'])
  await omar.tap('Check in', 'See who’s on duty')
  await omar.expectText('Checked in (1)')

  await omar.tap(/^Omar Reyes/, /^Undo check-in/)

  await omar.expectText('Not checked in yet (1)')
})
