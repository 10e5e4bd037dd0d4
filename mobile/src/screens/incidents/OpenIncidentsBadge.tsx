import { useTranslation } from 'react-i18next'

import { Badge } from '../../components/Badge'
import { useDraftFailures, useDrafts } from '../../hooks/incidents/drafts'
import { useIncidentCounts } from '../../hooks/incidents/reports'
import { getUnsentBadge } from './labels'

/** Counts the open reports, unless one of the member's own has not been sent. */
export function OpenIncidentsBadge() {
  const { t } = useTranslation()
  const { data: counts } = useIncidentCounts()
  const { data: unsentReports = [] } = useDrafts('submit')
  const getFailures = useDraftFailures()

  if (unsentReports.length > 0) {
    const needsAction = unsentReports.some(({ id }) => getFailures(id).needsAction)
    return <Badge {...getUnsentBadge(needsAction)} />
  }
  return counts?.openCount ? (
    <Badge tone="info" label={t('incidents.openCount', { count: counts.openCount })} />
  ) : null
}
