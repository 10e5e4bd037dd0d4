import { t } from 'i18next'

export const WEEKS = [1, 2, 3, 4, 5]

/** `2nd` */
export function formatWeek(week: number): string {
  return t('availability.preference.week', { count: week, ordinal: true })
}

/** `Every week`, or `1st, 3rd, 5th` */
export function describeWeeks(weeks: number[]): string {
  return weeks.length === WEEKS.length
    ? t('availability.preference.everyWeek')
    : weeks.map(formatWeek).join(', ')
}
