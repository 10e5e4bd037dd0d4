import { expect, test } from '../support/fixtures'
import type { Phone } from '../support/Phone'

const PDF_FILE = {
  name: 'Floor plan.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
}

function openLibrary(phone: Phone): Promise<void> {
  return phone.tap('More', /^Resources/)
}

/** Records a short MP4 from a canvas. */
async function recordVideo({ page }: Phone): Promise<Buffer> {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement('canvas')
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4' })
    const recording = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve))
    recorder.start()
    for (let frameIndex = 0; frameIndex < 60; frameIndex++) {
      canvas.getContext('2d')?.fillRect(frameIndex * 5, 0, 5, 150)
      await new Promise(requestAnimationFrame)
    }
    recorder.stop()
    return Array.from(new Uint8Array(await (await recording).data.arrayBuffer()))
  })
  return Buffer.from(bytes)
}

test('a leader writes an SOP, sees who trained, and requires retraining', async ({ signInAs }) => {
  const omar = await signInAs('omar', { withContent: false })
  const maria = await signInAs('maria')
  await openLibrary(omar)
  await omar.expectText('No resources yet')
  await omar.tap('Add resource', /^Write an SOP/)
  await omar.type('Title', 'Power cut')
  await omar.type('Procedure', 'Fetch the lanterns')
  await omar.tap('Heading')
  await expect(omar.findField('Procedure')).toHaveValue('## Fetch the lanterns')
  await omar.tap('Preview')
  await omar.expectText('Fetch the lanterns')
  await omar.type('Folder', 'Building')
  await omar.tap('Add to Resources')

  await openLibrary(maria)
  await maria.tap(/^Building/, /^Power cut/, 'Mark as trained')
  await maria.expectText('Undo')
  await omar.tap('More options', 'Who’s trained')
  await omar.expectText(/^1 of \d+ trained$/)

  await omar.tap('Back', 'More options', 'Edit')
  await omar.type('Procedure', 'Start the generator')
  await omar.tap('Everyone must review it again', 'Save')
  await maria.expectText('Start the generator')
  await maria.expectText('This has changed. Please go through it again.')
  await maria.tap('Back', 'Back', 'Back', 'Home', /Please review: Power cut/)
  await maria.expectText('Start the generator')
})

test('SOPs and a pinned PDF open offline without having been opened', async ({ signInAs }) => {
  const maria = await signInAs('maria')
  await maria.page.waitForFunction(
    () => Object.keys(localStorage).filter((key) => key.startsWith('file:downloads:')).length === 2,
  )

  await maria.setConnected(false)
  await maria.restart()

  await openLibrary(maria)
  await maria.tap(/^Severe weather card/)
  await expect(maria.page.getByTitle('PDF')).toHaveAttribute('src', /^data:application\/pdf/)
  await maria.tap('Back')
  await maria.type('Search resources', 'baptistry')
  await maria.expectNoText('Folders')
  await maria.tap(/^Missing child/)
  await maria.expectText('Cover the doors first. Search second.')
})

test('a leader uploads, pins, moves and deletes a PDF', async ({ signInAs }) => {
  const omar = await signInAs('omar')
  await openLibrary(omar)
  await omar.tap('Add resource', /^Upload a PDF/)
  await omar.pickFiles('Choose a file', PDF_FILE)
  await omar.expectText('Uploaded')
  await omar.tap('Training', 'Add to Resources')
  await expect(omar.page.getByTitle('PDF')).toBeVisible()

  await omar.tap('More options', 'Pin as emergency protocol')
  await omar.expectText('Pinned as an emergency protocol')
  await omar.tap('More options', 'Move to folder', 'Sunday procedures')
  await omar.expectText('Moved to Sunday procedures')
  await omar.tap('Back', /^Floor plan.*Sunday procedures/, 'More options', 'Delete')
  await omar.expectText('Delete “Floor plan”?')
  await omar.tap('Delete')

  await omar.expectText('Folders')
  await omar.expectNoText('Floor plan')
})

test('a video from the photo library plays and seeks in the app', async ({ signInAs }) => {
  const omar = await signInAs('omar', { withContent: false })
  const buffer = await recordVideo(omar)
  await openLibrary(omar)
  await omar.tap('Add resource', /^Upload a video/)
  await omar.pickFiles('Choose from Photos', { name: 'AED.mp4', mimeType: 'video/mp4', buffer })
  await omar.expectText('Uploaded')
  await omar.type('Folder', 'Training')

  await omar.tap('Add to Resources')

  const video = omar.page.locator('video')
  await expect(video).toHaveJSProperty('videoWidth', 300)
  await video.evaluate((element: HTMLVideoElement) => element.play())
  await expect(video).toHaveJSProperty('ended', true)
  await video.evaluate((element: HTMLVideoElement) => (element.currentTime = 0.25))
  await expect(video).toHaveJSProperty('seeking', false)
  await expect(video).toHaveJSProperty('currentTime', 0.25)
})

test('a link must be a web address, and its folder can be renamed', async ({ signInAs }) => {
  const omar = await signInAs('omar')
  await openLibrary(omar)
  await omar.tap(/^Training/, 'Add resource', /^Add a link/)
  await omar.type('Title', 'CPR refresher')
  await omar.type('Web address', 'ftp://example.org/cpr')
  await omar.tap('Add to Resources')
  await omar.expectText('Enter a web address that starts with https:// or http://.')
  await omar.type('Web address', 'https://example.org/cpr')
  await omar.tap('Add to Resources')
  await omar.expectText('Open link')

  await omar.tap('Back', 'Rename folder')
  await omar.type('Folder name', 'Classes')
  await omar.tap('Save')

  await omar.expectText('Classes')
  await omar.expectText('CPR refresher')
})
