import { randomUUID } from 'node:crypto'

import { createChurch } from '../support/accounts'
import { expect, test } from '../support/fixtures'
import type { Phone } from '../support/Phone'
import { createTasks, findCard, getCenter, liftCard } from './taskBoard'

const EMPTY_CHURCH = { withContent: false }

async function listSavedTitles(phone: Phone, status: string): Promise<string[]> {
  const { items } = await (await phone.callApi('GET', `/tasks?status=${status}`)).json()
  return items.map(({ title }: { title: string }) => title)
}

test('acceptance 1: a new church has an empty board that adds a task', async ({ openPhone }) => {
  const phone = await openPhone()
  await createChurch(phone)
  await phone.tap('Tasks')
  await phone.expectText('No tasks yet')

  await phone.tap('Add task')
  await phone.type('Title', 'Check the exit lights')
  await phone.tap('Add item', 'Add item')
  await phone.type('Item 1', 'East stairs')
  await phone.tap('Save')

  await expect(findCard(phone, 'To-Do', 'Check the exit lights')).toBeVisible()
  await expect(findCard(phone, 'To-Do', '0 of 1')).toBeVisible()
})

test('acceptance 10: a finished weekly task is due again a week later', async ({ signInAs }) => {
  const phone = await signInAs('maria', EMPTY_CHURCH)
  await phone.tap('Tasks', 'Add task')
  await phone.type('Title', 'Test radios')
  await phone.pickDateTime(/^Due date/, '2090-03-06')
  await phone.pickDateTime(/^Due time/, '19:30')
  await phone.tap('Weekly', 'Save', /^Test radios/, 'Done')
  await phone.expectText(/^Finished by Maria Bell/)
  await phone.tap('Back')

  await expect(findCard(phone, 'Done', 'Test radios')).toBeAttached()
  await findCard(phone, 'To-Do', 'Test radios').click()
  await phone.expectText('Due Mon, Mar 13, 2090, 7:30 PM')
})

test('a card dragged to another column moves there for everyone', async ({ signInAs }) => {
  const phone = await signInAs('maria', EMPTY_CHURCH)
  const [, doneId] = await createTasks(phone, [{ title: 'Salt the steps' }, { title: 'Fix gate' }])
  await phone.callApi('POST', `/tasks/${doneId}/move`, { status: 'done' })
  const otherPhone = await signInAs('jon')
  await otherPhone.tap('Tasks')
  await phone.tap('Tasks')

  await liftCard(phone, findCard(phone, 'To-Do', 'Salt the steps'))
  await phone.page.mouse.move(380, 450, { steps: 5 })
  await expect(findCard(phone, 'Done', 'Fix gate')).toBeInViewport({ ratio: 1 })
  await phone.page.mouse.move(220, 450, { steps: 5 })
  await phone.page.mouse.up()

  await expect(findCard(otherPhone, 'Done', 'Salt the steps')).toBeAttached()
  expect(await listSavedTitles(phone, 'done')).toEqual(['Fix gate', 'Salt the steps'])
})

test('a card dragged under a filter lands below the visible card', async ({ signInAs }) => {
  const phone = await signInAs('maria', EMPTY_CHURCH)
  const assigneeId = (await (await phone.callApi('GET', '/me')).json()).membership.id
  await createTasks(phone, [
    { title: 'First', assigneeId },
    { title: 'Unassigned' },
    { title: 'Second', assigneeId },
    { title: 'Third', assigneeId },
  ])
  await phone.tap('Tasks', 'Mine')
  await phone.expectNoText('Unassigned')
  const { x, y } = await getCenter(findCard(phone, 'To-Do', 'Second'))

  await liftCard(phone, findCard(phone, 'To-Do', 'First'))
  await phone.page.mouse.move(x, y + 30, { steps: 5 })
  await phone.page.mouse.up()

  await expect
    .poll(() => listSavedTitles(phone, 'todo'))
    .toEqual(['Unassigned', 'Second', 'First', 'Third'])
})

test('a refused move shows at once and then rolls back', async ({ signInAs }) => {
  const phone = await signInAs('maria', EMPTY_CHURCH)
  await createTasks(phone, [{ title: 'Salt the steps' }])
  await phone.tap('Tasks')
  await phone.page.route('**/move', async (route) => {
    await expect(findCard(phone, 'In Progress', 'Salt the steps')).toBeVisible()
    await route.fulfill({ status: 409, json: { code: 'task_neighbor_moved', message: '' } })
  })

  await liftCard(phone, findCard(phone, 'To-Do', 'Salt the steps'))
  await phone.page.mouse.move(348, 300, { steps: 5 })
  await phone.page.mouse.up()

  await phone.expectText(/^Someone just changed the board/)
  await expect(findCard(phone, 'To-Do', 'Salt the steps')).toBeAttached()
  await phone.expectText('Hold a card and drag it here when work starts.')
})

test('an edit keeps the ticks and changes that a teammate made', async ({ signInAs }) => {
  const phone = await signInAs('maria', EMPTY_CHURCH)
  const checklist = ['Lobby', 'Gym'].map((text) => ({ id: randomUUID(), text }))
  const [taskId] = await createTasks(phone, [{ title: 'Check AEDs', checklist }])
  await phone.tap('Tasks', /^Check AEDs/, 'Lobby')
  await phone.expectText('1 of 2 done')

  await phone.tap('Edit', 'Add item')
  await phone.type('Item 3', 'Nursery')
  await phone.callApi('PATCH', `/tasks/${taskId}/checklist/${checklist[1].id}`, { isDone: true })
  await phone.callApi('PATCH', `/tasks/${taskId}`, { details: 'Pads expire in May.' })
  await phone.tap('Save')
  await phone.expectText('2 of 3 done')
  await phone.expectText('Pads expire in May.')

  await phone.tap('More options', 'Delete task', 'Delete task')
  await phone.expectText('No tasks yet')
})

test('Done pages in its history', async ({ signInAs }) => {
  const phone = await signInAs('maria', EMPTY_CHURCH)
  const tasks = Array.from({ length: 22 }, (_, index) => ({ title: `Round ${index}` }))
  for (const taskId of await createTasks(phone, tasks)) {
    await phone.callApi('POST', `/tasks/${taskId}/move`, { status: 'done' })
  }
  await phone.tap('Tasks', 'Done, 22 tasks')
  await findCard(phone, 'Done', 'Round 21').hover()

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000)
    expect(await findCard(phone, 'Done', 'Round 0').count()).toBe(1)
  }).toPass()
})
