import { t } from 'i18next'

import type { AccoladeStatus, HeldAccoladeRead } from '../../api/generated/types.gen'
import type { IconName } from '../../components/Icon'
import type { Tone } from '../../theme/tokens'
import { formatDate } from '../../utils/wallTime'

const MONTHS_PER_YEAR = 12

export const STATUS_STYLES: Record<AccoladeStatus, { tone: Tone; icon: IconName }> = {
  valid: { tone: 'success', icon: 'checkmark' },
  expiring: { tone: 'warning', icon: 'time' },
  expired: { tone: 'danger', icon: 'alert-circle' },
}

/** `Lasts 2 years`, `Lasts 18 months` or `Never expires` */
export function describeValidityPeriod(expiresMonths: number | null): string {
  if (expiresMonths === null) {
    return t('accolades.neverExpires')
  }
  const duration =
    expiresMonths % MONTHS_PER_YEAR === 0
      ? t('accolades.yearCount', { count: expiresMonths / MONTHS_PER_YEAR })
      : t('accolades.monthCount', { count: expiresMonths })
  return t('accolades.lasts', { duration })
}

/** `Valid until Jun 30`, `Expired Dec 12` or `Never expires` */
export function describeExpiry({ status, expiresOn }: HeldAccoladeRead): string {
  return expiresOn
    ? t(`accolades.expiry.${status}`, { date: formatDate(expiresOn) })
    : t('accolades.neverExpires')
}

/** `CPR` while it is valid, and then `CPR expires Feb 3` or `CPR expired Dec 12` */
export function describeHeldAccolade({ name, status, expiresOn }: HeldAccoladeRead): string {
  return status === 'valid' || !expiresOn
    ? name
    : t(`accolades.badge.${status}`, { name, date: formatDate(expiresOn) })
}
