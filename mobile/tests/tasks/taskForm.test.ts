import { buildNewTaskValues, buildTaskBody, taskFormSchema } from '../../src/screens/tasks/taskForm'

const values = { ...buildNewTaskValues(), title: 'Check AEDs' }

test('a due date without a chosen time is due in the evening', () => {
  expect(buildTaskBody({ ...values, dueDate: '2027-03-14' }).dueAt).toBe('2027-03-14T18:00:00')
})

test('a checklist item past its limit is refused with the limit', () => {
  const checklist = [{ id: '3f2b8c1e-5d4a-4e6f-9a7b-1c2d3e4f5a6b', text: 'a'.repeat(201) }]

  expect(taskFormSchema.safeParse({ ...values, checklist }).error?.issues).toMatchObject([
    { code: 'too_big', maximum: 200, path: ['checklist', 0, 'text'] },
  ])
})
