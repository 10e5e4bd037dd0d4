import { accoladeSchema } from '../../src/screens/accolades/accoladeSchema'

test.each(['', '0', '241', '1.5', 'two'])('"%s" months is refused under its field', (months) => {
  const { error } = accoladeSchema.safeParse({ name: 'CPR', hasExpiry: true, months })

  expect(error?.issues).toMatchObject([{ path: ['months'] }])
})

test('typed months become a number', () => {
  expect(accoladeSchema.parse({ name: 'CPR', hasExpiry: true, months: '24' })).toEqual({
    name: 'CPR',
    expiresMonths: 24,
  })
})

test('typed months are ignored while the accolade has no expiry', () => {
  const accolade = accoladeSchema.parse({ name: 'CPR', hasExpiry: false, months: 'two' })

  expect(accolade.expiresMonths).toBeNull()
})
