import { splitLinks } from '../../src/utils/webLinks'

test.each([
  ['See https://example.org/cpr.', ['https://example.org/cpr']],
  [
    '(https://example.org/a), then www.example.org!',
    ['https://example.org/a', 'https://www.example.org'],
  ],
  ['https://example.org/wiki/AED_(device)', ['https://example.org/wiki/AED_(device)']],
  ['tel:555 file:///notes https:// awww.nice', []],
])('finds the links in %j', (text, expectedUrls) => {
  const parts = splitLinks(text)

  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(expectedUrls)
  expect(parts.map((part) => part.text).join('')).toBe(text)
})
