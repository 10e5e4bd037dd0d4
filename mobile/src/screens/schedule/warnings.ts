import { t } from 'i18next'

import type { CandidateRead } from '../../api/generated/types.gen'
import { requestConfirmation } from '../../stores/confirmationStore'
import { formatDate, formatTime } from '../../utils/wallTime'
import { formatDateRange, formatWeekOrdinal } from './dateText'

export type AssignmentWarning = CandidateRead['warnings'][number]

/** A short phrase that fits a badge: `CPR expired Dec 12`. */
export function describeWarning(warning: AssignmentWarning): string {
  switch (warning.kind) {
    case 'missing_accolade':
      return t('schedule.warnings.missing', { name: warning.accoladeName })
    case 'expired_accolade':
      return t(warning.hasExpired ? 'schedule.warnings.expired' : 'schedule.warnings.expires', {
        name: warning.accoladeName,
        date: formatDate(warning.expiresOn),
      })
    case 'unavailable':
      return t('schedule.warnings.unavailable', {
        dates: formatDateRange(warning.startsOn, warning.endsOn),
      })
    case 'overlapping_shift':
      return t('schedule.warnings.overlap', {
        roleName: warning.roleName,
        time: formatTime(warning.startsAt),
      })
    case 'off_week':
      return t('schedule.warnings.offWeek', { ordinal: formatWeekOrdinal(warning.week) })
    case 'monthly_maximum':
      return t('schedule.warnings.monthlyMaximum', { count: warning.monthlyMaximum })
  }
}

/** One sentence a line, for a dialog. */
export function describeWarnings(warnings: AssignmentWarning[]): string {
  return warnings.map((warning) => `${describeWarning(warning)}.`).join('\n')
}

/** Resolves to whether to assign `candidate`. It asks only if they have warnings. */
export async function confirmOverride({ name, warnings }: CandidateRead): Promise<boolean> {
  if (warnings.length === 0) {
    return true
  }
  return requestConfirmation({
    title: t('schedule.candidates.overrideTitle', { name }),
    message: `${describeWarnings(warnings)}\n\n${t('schedule.candidates.overrideNote')}`,
    confirmLabel: t('schedule.candidates.overrideConfirm'),
  })
}
