import { zErrorRead } from '../../src/api/generated/zod.gen'
import { en } from '../../src/i18n/en'

test('every error code of the server has a text', () => {
  const texts: Record<string, string | undefined> = en.errors

  const codesWithoutText = zErrorRead.shape.code.options.filter((code) => !texts[code])

  expect(codesWithoutText).toEqual([])
})
