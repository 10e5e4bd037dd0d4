import { findCard, liftCard } from '../flows/taskBoard'
import { captureScreen } from '../support/capture'
import { test } from '../support/fixtures'

test('task board', async ({ signInAs }) => {
  const phone = await signInAs('dana')
  await phone.findText('Check AED pads').evaluate((row) => row.scrollIntoView({ block: 'center' }))
  await captureScreen(phone, 'tasks-on-home')

  await phone.tap('Tasks')
  await phone.expectText('Replace gym exit sign')
  await captureScreen(phone, 'tasks-board')

  await liftCard(phone, findCard(phone, 'To-Do', 'Test and charge radios'))
  await phone.page.mouse.move(phone.page.viewportSize()!.width - 43, 330, { steps: 5 })
  await captureScreen(phone, 'tasks-drag')
  await phone.page.mouse.up()
  await captureScreen(phone, 'tasks-in-progress')

  await phone.tap(/^Check AED pads/)
  await phone.expectText('Lobby AED')
  await captureScreen(phone, 'task')
  await phone.tap('More options')
  await captureScreen(phone, 'task-actions')
  await phone.tap(/^Delete/)
  await captureScreen(phone, 'task-delete')
  await phone.tap('Cancel', 'Edit')
  await captureScreen(phone, 'task-form')
  await phone.findControl('Add item').scrollIntoViewIfNeeded()
  await captureScreen(phone, 'task-form-checklist')

  await phone.tap('Back')
  await phone.setConnected(false)
  await phone.expectText(/You’re offline/)
  await captureScreen(phone, 'task-offline')
})

test('empty task board', async ({ signInAs }) => {
  const phone = await signInAs('dana', { withContent: false })
  await phone.tap('Tasks')
  await phone.expectText('No tasks yet')
  await captureScreen(phone, 'tasks-empty')

  await phone.tap('Add task', 'Save')
  await captureScreen(phone, 'task-form-invalid')
})
