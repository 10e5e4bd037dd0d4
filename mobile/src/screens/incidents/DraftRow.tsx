import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { BadgeProps } from '../../components/Badge'
import { useCampusNames } from '../../hooks/campuses'
import { useDraftFailures } from '../../hooks/incidents/drafts'
import { type Draft, isBackedUp } from '../../services/incidents/draft'
import { buildDraftTitle } from '../../services/incidents/draftFilters'
import { joinDetails } from '../../utils/text'
import { formatDateTime } from '../../utils/wallTime'
import { IncidentCard } from './IncidentCard'
import { getUnsentBadge } from './labels'

/** A draft, or a submitted report that the server does not have yet. */
export function DraftRow({ draft }: { draft: Draft }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const getCampusNames = useCampusNames()
  const { needsAction } = useDraftFailures()(draft.id)
  const { occurredAt, campusId, category, severity, narrative } = draft.fields
  const isSubmitted = draft.intent === 'submit'
  const syncBadge: BadgeProps = isBackedUp(draft)
    ? { label: t('incidents.saveStatus.synced'), tone: 'success', icon: 'cloud-done' }
    : { label: t('incidents.saveStatus.local'), tone: 'warning', icon: 'phone-portrait' }

  return (
    <IncidentCard
      title={buildDraftTitle(draft.fields) || t('incidents.untitled')}
      details={joinDetails(
        occurredAt && formatDateTime(occurredAt),
        campusId && getCampusNames([campusId]),
      )}
      excerpt={isSubmitted ? undefined : narrative.trim()}
      category={category}
      severity={severity}
      status={isSubmitted ? getUnsentBadge(needsAction) : syncBadge}
      onPress={() => navigate('IncidentForm', { draftId: draft.id })}
    />
  )
}
