import { EMPTY_FIELDS } from '../../src/services/incidents/draft'
import { type IncidentFilters, matchesFilters } from '../../src/services/incidents/draftFilters'

const NARRATIVE = 'Mr O’Dell fell by the café'

test.each([
  [NARRATIVE, "o'dell", true],
  [NARRATIVE, 'odell', true],
  [NARRATIVE, 'dell', true],
  [NARRATIVE, 'cafe', true],
  [NARRATIVE, 'CAF fel', true],
  [NARRATIVE, '%', false],
  [NARRATIVE, 'afe', false],
  [NARRATIVE, 'cafe stairs', false],
  ['Søren was in the Straße', 'soren strasse', true],
  ['Иван упал', 'ива', true],
  ['他在大厅摔倒了', '摔倒', true],
])('in "%s", a search for "%s" matches: %s', (narrative, search, isMatch) => {
  expect(matchesFilters({ ...EMPTY_FIELDS, narrative }, { search })).toBe(isMatch)
})

test.each<[IncidentFilters, boolean]>([
  [{ search: 'lobby' }, true],
  [{ search: 'medical' }, true],
  [{ campusId: 'north' }, false],
  [{ category: 'theft' }, false],
  [{ severity: 2 }, false],
  [{ campusId: 'main', category: 'medical', severity: 3 }, true],
  [{ fromDate: '2027-01-09', toDate: '2027-01-09' }, true],
  [{ fromDate: '2027-01-10' }, false],
  [{ toDate: '2027-01-08' }, false],
])('the filters %j match a late-evening draft: %s', (filters, isMatch) => {
  const fields = {
    ...EMPTY_FIELDS,
    occurredAt: '2027-01-09T23:30:00-06:00',
    campusId: 'main',
    category: 'medical' as const,
    severity: 3,
    location: 'Lobby',
  }

  expect(matchesFilters(fields, filters)).toBe(isMatch)
})
