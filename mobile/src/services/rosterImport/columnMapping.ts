import type { RosterColumnMapping, RosterImportOptions } from '../../api/generated/types.gen'

export type ColumnTarget = Omit<RosterColumnMapping, 'index'>

const REPEATABLE_FIELDS: ColumnTarget['field'][] = ['ignored', 'campuses']

export function isSameTarget(first: ColumnTarget, second: ColumnTarget): boolean {
  return (
    first.field === second.field &&
    (first.field !== 'accolade' ||
      (first.accoladeId === second.accoladeId && first.dateMeaning === second.dateMeaning))
  )
}

/** Adds `mapping`, and drops earlier ones of its column or target, which the server refuses. */
export function addColumnMapping(
  options: RosterImportOptions,
  mapping: RosterColumnMapping,
): RosterImportOptions {
  const isRepeatable = REPEATABLE_FIELDS.includes(mapping.field)
  const otherMappings = (options.columns ?? []).filter(
    (other) => other.index !== mapping.index && (isRepeatable || !isSameTarget(other, mapping)),
  )
  return { ...options, columns: [...otherMappings, mapping] }
}
