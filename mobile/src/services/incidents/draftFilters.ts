import { t } from 'i18next'

import type { ListIncidentsData } from '../../api/generated/types.gen'
import { joinDetails } from '../../utils/text'
import { toRequestDate } from '../../utils/wallTime'
import type { DraftFields } from './draft'
import { matchesKeywords } from './keywordSearch'

export type IncidentFilters = Omit<
  NonNullable<ListIncidentsData['query']>,
  'tab' | 'cursor' | 'limit'
>

/** The title, otherwise category and location. Empty for a draft with none of them. */
export function buildDraftTitle({ title, category, location }: DraftFields): string {
  const categoryName = category && t(`incidents.categories.${category}`)
  return title.trim() || joinDetails(categoryName, location.trim())
}

/** Ignores `filters.state`, which a draft does not have. */
export function matchesFilters(fields: DraftFields, filters: IncidentFilters): boolean {
  const text = [buildDraftTitle(fields), fields.location, fields.narrative].join(' ')
  const date = fields.occurredAt ? toRequestDate(fields.occurredAt) : null
  return (
    matchesKeywords(text, filters.search ?? '') &&
    (!filters.campusId || fields.campusId === filters.campusId) &&
    (!filters.category || fields.category === filters.category) &&
    (!filters.severity || fields.severity === filters.severity) &&
    (!filters.fromDate || (date !== null && date >= filters.fromDate)) &&
    (!filters.toDate || (date !== null && date <= filters.toDate))
  )
}
