import { captureScreen } from '../support/capture'
import { test } from '../support/fixtures'

test('resources', async ({ signInAs }) => {
  const phone = await signInAs('omar')
  await phone.tap('More', /^Resources/)
  await phone.expectText('Folders')
  await captureScreen(phone, 'resources')

  await phone.tap(/^Medical emergency/)
  await captureScreen(phone, 'resources-sop')

  await phone.tap('More options')
  await captureScreen(phone, 'resources-menu')

  await phone.tap('Who’s trained')
  await phone.expectText('Not trained yet')
  await captureScreen(phone, 'resources-training')

  await phone.tap('Back', 'More options', 'Edit')
  await captureScreen(phone, 'resources-edit-sop')

  await phone.tap('Back', 'Back', /^Severe weather card/)
  await captureScreen(phone, 'resources-pdf')

  await phone.tap('Back', /^Training/)
  await captureScreen(phone, 'resources-folder')

  await phone.tap(/^Stop the Bleed/)
  await captureScreen(phone, 'resources-link')

  await phone.tap('Back', 'Add resource')
  await captureScreen(phone, 'resources-add')

  await phone.page.route('**/media?*', () => {})
  await phone.tap(/^Upload a video/)
  const video = { name: 'Using the AED.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(16) }
  await phone.pickFiles('Choose a file', video)
  await phone.expectText('Cancel upload')
  await captureScreen(phone, 'resources-upload')
})

test('an empty library', async ({ signInAs }) => {
  const phone = await signInAs('omar', { withContent: false })
  await phone.tap('More', /^Resources/)
  await phone.expectText('No resources yet')
  await captureScreen(phone, 'resources-empty')
})
