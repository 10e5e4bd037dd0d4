import { captureScreen } from '../support/capture'
import { expect, SAMPLE_PHOTO_PATH, test } from '../support/fixtures'

test('chat', async ({ signInAs }) => {
  const phone = await signInAs('dana')
  await phone.tap(/^Chat/)
  await phone.expectText('North Campus')
  await captureScreen(phone, 'chat-channels')

  await phone.type('Find a chat', 'choir')
  await captureScreen(phone, 'chat-no-results')
  await phone.type('Find a chat', '')

  await phone.tap(/^Main Campus,/)
  await phone.expectText('New')
  await phone.setConnected(false)
  await phone.type('Message', 'Heading to the north doors now.')
  await phone.tap('Send')
  await phone.expectText('Waiting to send')
  await captureScreen(phone, 'chat-conversation-offline')

  await phone.setConnected(true)
  await expect(phone.findControl(/^You: Heading.*sent/)).toBeVisible()
  await phone.tap(/^Lena Park: Ice/)
  await captureScreen(phone, 'chat-message-actions')

  await phone.tap(/^Remove/)
  await captureScreen(phone, 'chat-remove-message')

  await phone.tap('Cancel', 'Back', /^Grace Fellowship,/, 'Send a photo')
  await phone.pickFiles('Choose from library', SAMPLE_PHOTO_PATH)
  await expect(phone.findControl(/^You: Photo, sent/)).toBeVisible()
  await phone.type('Message', 'This is the new sign for the team room door')
  await captureScreen(phone, 'chat-photo-and-link')

  await phone.tap('Back', /^Parking team,/, 'Chat details')
  await phone.expectText('5 people')
  await captureScreen(phone, 'chat-details')

  await phone.tap('Add people', /^Lena Park/)
  await captureScreen(phone, 'chat-add-people')

  await phone.tap('Close', 'Rename channel')
  await captureScreen(phone, 'chat-rename')

  await phone.tap('Back', 'Back', 'Back', 'New chat', /^New channel/)
  await captureScreen(phone, 'chat-new-channel')

  await phone.tap('Back', 'New chat', /^New message/)
  await captureScreen(phone, 'chat-new-message')

  await phone.tap(/^Jon Tate/)
  await phone.expectText('No messages yet')
  await captureScreen(phone, 'chat-empty')
})

test('a refused message', async ({ signInAs }) => {
  const [omar, maria] = [await signInAs('omar'), await signInAs('maria')]
  await maria.tap(/^Chat/, /^Parking team,/)
  await maria.setConnected(false)
  await maria.type('Message', 'The east lot is full.')
  await maria.tap('Send', 'Back')
  await omar.tap(/^Chat/, /^Parking team,/, 'Chat details', 'Remove Maria Bell', 'Remove')
  await omar.expectText('4 people')
  await maria.setConnected(true)
  await maria.expectText('You’re no longer in this channel.')
  await captureScreen(maria, 'chat-not-sent')
})
