import { searchResources } from '../../src/services/resources/library'
import { applyFormat, type Format } from '../../src/services/resources/markdownFormatting'
import { buildResource } from './factories'

/** `«` and `»` mark the selection, in the input and in the result. */
function formatMarkedText(markedText: string, format: Format): string {
  const selection = { start: markedText.indexOf('«'), end: markedText.indexOf('»') - 1 }
  const result = applyFormat({ text: markedText.replace(/[«»]/g, ''), selection }, format, 'text')
  const { start, end } = result.selection
  return `${result.text.slice(0, start)}«${result.text.slice(start, end)}»${result.text.slice(end)}`
}

test.each<[Format, string, string]>([
  ['bold', 'Call «911 »first', 'Call **«911»** first'],
  ['bold', 'Call **«911»** first', 'Call «911» first'],
  ['bold', 'Call «»', 'Call **«text»**'],
  ['heading', '«»', '## «»'],
  ['heading', 'Intro\nDo«»ors\nEnd', 'Intro\n## Doors«»\nEnd'],
  ['steps', '«- Stop\n\nLook»', '1. Stop\n\n2. Look«»'],
  ['bullets', '- St«»op', 'Stop«»'],
  ['link', 'See «the map»', 'See [the map](«https://»)'],
])('%s turns %j into %j', (format, markedText, expected) => {
  expect(formatMarkedText(markedText, format)).toBe(expected)
})

test.each([
  ["o'dell", 1],
  ['CAFE dell', 1],
  ['%', 0],
])('a search for %j has %i matches', (search, expectedCount) => {
  const resource = buildResource({ body: 'Meet Mr O’Dell by the café' })

  expect(searchResources([resource], search)).toHaveLength(expectedCount)
})

test('a match in the title comes before a match in the text', () => {
  const inText = buildResource({ title: 'Locking up', body: 'Return the radio.' })
  const inTitle = buildResource({ title: 'Radio use' })

  expect(searchResources([inText, inTitle], 'radio')).toEqual([inTitle, inText])
})
