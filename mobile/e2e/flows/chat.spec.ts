import { randomUUID } from 'node:crypto'

import { io } from 'socket.io-client'

import { expect, SAMPLE_PHOTO_PATH, test } from '../support/fixtures'
import type { Phone } from '../support/Phone'

async function sendMessage(phone: Phone, text: string): Promise<void> {
  await phone.type('Message', text)
  await phone.tap('Send')
}

async function openMainCampus(phone: Phone): Promise<void> {
  await phone.tap(/^Chat/, /^Main Campus,/)
  await phone.expectText('Radios are charged and on channel 2.')
}

/** The messages among `texts` as they appear from top to bottom, duplicates included. */
async function listShownOrder(phone: Phone, texts: string[]): Promise<string[]> {
  const rows = await phone.findText(new RegExp(`^(${texts.join('|')})$`)).evaluateAll((nodes) =>
    nodes.map((node) => ({
      text: node.textContent ?? '',
      top: node.getBoundingClientRect().top,
    })),
  )
  return rows.sort((a, b) => a.top - b.top).map(({ text }) => text)
}

async function seedMainCampus(phone: Phone, count: number): Promise<void> {
  const channels: { id: string; name: string }[] = await (
    await phone.callApi('GET', '/channels')
  ).json()
  const channelId = channels.find(({ name }) => name === 'Main Campus')?.id
  const token = await phone.page.evaluate(() => localStorage.getItem('secret:sessionToken'))
  const socket = io(new URL(phone.page.url()).origin, {
    transports: ['websocket'],
    auth: { token },
  })
  for (let number = 1; number <= count; number++) {
    await socket.emitWithAck('message:send', {
      id: randomUUID(),
      channelId,
      body: `Note ${number}`,
    })
  }
  socket.close()
}

test('two people talk while one drops offline, restarts and returns', async ({ signInAs }) => {
  const [omar, maria] = [await signInAs('omar'), await signInAs('maria')]
  await openMainCampus(omar)
  await openMainCampus(maria)
  await sendMessage(omar, 'Radio check')
  await maria.expectText('Radio check')

  await maria.setConnected(false)
  await maria.expectText('You’re offline. Messages will send later.')
  await sendMessage(maria, 'Lock the doors')
  await sendMessage(maria, 'All clear')
  await maria.type('Message', 'Half a thought')
  await sendMessage(omar, 'Are you there')
  await expect(omar.findControl(/^You: Are you there, sent/)).toBeVisible()
  await maria.page.waitForFunction(() => 'cache:queries' in localStorage)
  await maria.restart()
  await openMainCampus(maria)
  await expect(maria.findControl('You: All clear, Waiting to send')).toBeVisible()
  await expect(maria.findField('Message')).toHaveValue('Half a thought')
  await maria.setConnected(true)

  const expectedOrder = ['Radio check', 'Are you there', 'Lock the doors', 'All clear']
  await expect(maria.findControl(/^You: All clear, sent/)).toBeVisible()
  for (const phone of [omar, maria]) {
    await expect.poll(() => listShownOrder(phone, expectedOrder)).toEqual(expectedOrder)
  }
})

test('a direct message counts as unread on Home and the tab until read', async ({ signInAs }) => {
  const dana = await signInAs('dana', { withContent: false })
  const jon = await signInAs('jon')

  await dana.tap('Chat', 'New chat', /^New message/, /^Jon Tate/)
  await sendMessage(dana, 'Can you take the east door?')

  await expect(jon.findControl('Chat, 1 unread')).toBeVisible()
  await jon.tap(/^Dana Whitlock, 1 unread/)
  await jon.expectText('New')
  await jon.tap('Back')
  await expect(jon.findControl('Chat')).toBeVisible()
})

test('a leader runs a custom channel and removes a photo and a member', async ({ signInAs }) => {
  const [omar, maria] = [await signInAs('omar'), await signInAs('maria')]
  await omar.tap(/^Chat/, 'New chat', /^New channel/)
  await omar.type('Channel name', 'Easter team')
  await omar.tap('Add people')
  await omar.type('Search people', 'maria')
  await omar.tap(/^Maria Bell/, 'Done', 'Create channel')

  await maria.tap(/^Chat/, /^Easter team/, 'Send a photo')
  await maria.pickFiles('Choose from library', SAMPLE_PHOTO_PATH)
  await omar.tap('Open photo', 'Close')
  await omar.findControl(/^Maria Bell: Photo/).click({ position: { x: 40, y: 18 } })
  await omar.tap('Remove message')
  await omar.expectText('Remove this message?')
  await omar.tap('Remove message')
  await maria.expectText('Removed by a leader')

  await omar.tap('Chat details', 'Remove Maria Bell', 'Remove')
  await maria.expectText('No longer here')
})

test('a muted channel leaves the tab count', async ({ signInAs }) => {
  const jon = await signInAs('jon', { withContent: false })
  await seedMainCampus(await signInAs('omar'), 1)
  await jon.tap('Chat, 1 unread', /^Main Campus,/, 'Chat details', 'Mute')
  await expect(jon.findControl('Mute')).toBeEnabled()
  await jon.tap('Back', 'Back')

  await seedMainCampus(await signInAs('dana'), 2)

  await expect(jon.findControl(/^Main Campus, 2 unread, muted/)).toBeVisible()
  await expect(jon.findControl('Chat')).toBeVisible()
})

test('older history pages in without moving what is on screen', async ({ signInAs }) => {
  await seedMainCampus(await signInAs('omar', { withContent: false }), 60)
  const maria = await signInAs('maria')
  let releasePage = () => {}
  const pageRelease = new Promise<void>((resolve) => (releasePage = resolve))
  await maria.page.route(/beforeSequence/, (route) => pageRelease.then(() => route.fallback()))
  await maria.tap(/^Chat/, /^Main Campus,/)
  await expect(maria.findText('Note 60')).toBeInViewport()

  async function scrollUpTo(text: string): Promise<void> {
    await maria.page.mouse.move(200, 400)
    await expect(async () => {
      await maria.page.mouse.wheel(0, -5000)
      await expect(maria.findText(text)).toBeInViewport({ timeout: 1000 })
    }).toPass()
  }

  await scrollUpTo('Note 21')
  const getTop = async () => (await maria.findText('Note 23').boundingBox())?.y ?? NaN
  const topBefore = await getTop()
  releasePage()

  await expect(maria.findText('Note 20')).toBeAttached()
  await expect.poll(async () => Math.abs((await getTop()) - topBefore)).toBeLessThan(3)
  await scrollUpTo('Note 1')
  await maria.tap('Latest')
  await expect(maria.findText('Note 60')).toBeInViewport()
})

test('the newest message stays in view when the keyboard shrinks the screen', async ({
  signInAs,
}) => {
  const maria = await signInAs('maria')
  await openMainCampus(maria)

  await maria.page.setViewportSize({ width: 390, height: 480 })

  await expect(maria.findControl(/^You: Children’s wing/)).toBeInViewport({ ratio: 0.99 })
})
