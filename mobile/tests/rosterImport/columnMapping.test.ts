import type { RosterColumnMapping } from '../../src/api/generated/types.gen'
import { addColumnMapping } from '../../src/services/rosterImport/columnMapping'

function applyMappings(...mappings: RosterColumnMapping[]): number[] | undefined {
  return mappings.reduce(addColumnMapping, {}).columns?.map(({ index }) => index)
}

test('a column keeps only its latest mapping', () => {
  const options = addColumnMapping(
    { columns: [{ index: 0, field: 'phone' }] },
    { index: 0, field: 'role' },
  )

  expect(options.columns).toEqual([{ index: 0, field: 'role' }])
})

test('a field moves to the column that took it last', () => {
  expect(applyMappings({ index: 0, field: 'phone' }, { index: 1, field: 'phone' })).toEqual([1])
})

test.each(['ignored', 'campuses'] as const)('several columns can be %s', (field) => {
  expect(applyMappings({ index: 0, field }, { index: 1, field })).toEqual([0, 1])
})

test('an accolade has one column for each of its dates', () => {
  const accolade = { field: 'accolade', accoladeId: 'cpr' } as const

  const indexes = applyMappings(
    { ...accolade, index: 0, dateMeaning: 'granted' },
    { ...accolade, index: 1, dateMeaning: 'expires' },
    { ...accolade, index: 2, dateMeaning: 'expires' },
  )

  expect(indexes).toEqual([0, 2])
})
