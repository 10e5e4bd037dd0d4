import { t } from 'i18next'

import type {
  IncidentCategory,
  IncidentShiftRead,
  IncidentState,
} from '../../api/generated/types.gen'
import { zIncidentCategory } from '../../api/generated/zod.gen'
import type { BadgeProps } from '../../components/Badge'
import type { IconName } from '../../components/Icon'
import type { Tone } from '../../theme/tokens'
import { joinDetails } from '../../utils/text'

interface Look {
  icon: IconName
  tone: Tone
}

const CATEGORY_LOOKS: Record<IncidentCategory, Look> = {
  medical: { icon: 'medkit', tone: 'danger' },
  disturbance: { icon: 'megaphone', tone: 'info' },
  theft: { icon: 'bag-handle', tone: 'neutral' },
  suspicious: { icon: 'eye', tone: 'warning' },
  other: { icon: 'document-text', tone: 'neutral' },
}

/** Severity 1 is at index 0. */
const SEVERITIES = [
  { name: 'low', tone: 'neutral', icon: undefined },
  { name: 'moderate', tone: 'warning', icon: undefined },
  { name: 'high', tone: 'danger', icon: undefined },
  { name: 'critical', tone: 'danger', icon: 'warning' },
] as const

const STATE_TONES: Record<IncidentState, Tone> = {
  draft: 'neutral',
  submitted: 'info',
  closed: 'success',
}

export function getCategoryLook(category: IncidentCategory | null): Look {
  return CATEGORY_LOOKS[category ?? 'other']
}

export function listCategoryOptions() {
  return zIncidentCategory.options.map((category) => ({
    value: category,
    label: t(`incidents.categories.${category}`),
    icon: CATEGORY_LOOKS[category].icon,
  }))
}

export function listSeverityOptions() {
  return SEVERITIES.map(({ name }, index) => ({
    value: index + 1,
    label: t(`incidents.severities.${name}`),
  }))
}

export function getSeverityBadge(severity: number): BadgeProps {
  const { name, tone, icon } = SEVERITIES[severity - 1]
  return { label: t(`incidents.severities.${name}`), tone, icon }
}

export function getStateBadge(state: IncidentState): BadgeProps {
  return { label: t(`incidents.states.${state}`), tone: STATE_TONES[state] }
}

export function getUnsentBadge(needsAction: boolean): BadgeProps {
  return needsAction
    ? { label: t('incidents.notSent'), tone: 'danger', icon: 'alert-circle' }
    : { label: t('incidents.pending'), tone: 'warning', icon: 'time' }
}

export function describeShift({ roleName, eventTitle }: IncidentShiftRead): string {
  return joinDetails(roleName, eventTitle)
}
