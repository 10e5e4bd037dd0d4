import { act, renderHook } from '@testing-library/react-native'
import { useController } from 'react-hook-form'
import * as z from 'zod'

import { useAppForm, useRecordForm } from '../../src/hooks/useAppForm'

const SCHEMA = z.object({
  title: z.string().min(1),
  items: z.array(z.object({ text: z.string().max(5).or(z.literal('')) })),
})

async function submitForm(values: z.input<typeof SCHEMA>) {
  const { result } = renderHook(() => useAppForm(SCHEMA, values))
  const onValid = jest.fn()
  const onInvalid = jest.fn()
  await act(result.current.handleSubmit(onValid, onInvalid))
  return { submittedValues: onValid.mock.lastCall?.[0], errors: onInvalid.mock.lastCall?.[0] }
}

test('a valid form submits its trimmed text', async () => {
  const { submittedValues } = await submitForm({ title: ' Radios ', items: [] })

  expect(submittedValues).toEqual({ title: 'Radios', items: [] })
})

test('blank text is refused as too short', async () => {
  const { errors } = await submitForm({ title: '  ', items: [] })

  expect(errors.title.type).toBe('too_small')
})

test('an error in a list item is set on that item, and names the limit', async () => {
  const { errors } = await submitForm({
    title: 'Radios',
    items: [{ text: '' }, { text: 'Charge' }],
  })

  expect(errors.items[0]).toBeUndefined()
  expect(errors.items[1].text.message).toContain('5')
})

describe('a record that changes under its form', () => {
  const schema = z.object({ name: z.string(), campusIds: z.array(z.string()) })
  type Values = z.input<typeof schema>

  async function submitEdit(name: keyof Values, value: string | string[]) {
    const { result, rerender } = renderHook(
      (savedValues: Values) => {
        const form = useRecordForm(schema, savedValues)
        const { control } = form
        const controllers = {
          name: useController({ control, name: 'name' }),
          campusIds: useController({ control, name: 'campusIds' }),
        }
        return { form, controllers }
      },
      { initialProps: { name: 'Cached', campusIds: ['north', 'south'] } },
    )
    await act(async () => result.current.controllers[name].field.onChange(value))
    rerender({ name: 'Current', campusIds: ['east'] })
    const onValid = jest.fn()
    await act(result.current.form.handleSubmit(onValid))
    return onValid.mock.lastCall?.[0]
  }

  test('is submitted with the edited text and the current list', async () => {
    expect(await submitEdit('name', 'Edited')).toEqual({ name: 'Edited', campusIds: ['east'] })
  })

  test('is submitted with the edited list and the current text', async () => {
    expect(await submitEdit('campusIds', ['north'])).toEqual({
      name: 'Current',
      campusIds: ['north'],
    })
  })
})
