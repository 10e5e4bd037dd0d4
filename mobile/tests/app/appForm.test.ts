import { act, renderHook } from '@testing-library/react-native'
import * as z from 'zod'

import { useAppForm } from '../../src/hooks/useAppForm'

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
