import { t } from 'i18next'

/** `needs CPR, First aid`, or an empty string. */
export function describeRequirements(accoladeNames: string[]): string {
  return accoladeNames.length > 0
    ? t('schedule.slots.needs', { names: accoladeNames.join(', ') })
    : ''
}
