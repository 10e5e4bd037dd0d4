/** Chat shows times in the phone's zone, unlike the rest of the app. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { t } from 'i18next'

import { formatDate, formatDay, formatTime, formatWallTime } from '../../utils/wallTime'

const DAYS_PER_WEEK = 7

/** `9:20 AM` */
export function formatMessageTime(sentAt: string): string {
  return formatTime(new Date(sentAt))
}

/** `Today`, `Yesterday`, or `Thu, Jan 7` */
export function formatMessageDay(sentAt: string | number): string {
  const date = new Date(sentAt)
  const ageInDays = differenceInCalendarDays(Date.now(), date)
  if (ageInDays <= 0) {
    return t('common.today')
  }
  return ageInDays === 1 ? t('common.yesterday') : formatDay(date)
}

/** `9:20 AM`, `Yesterday`, `Thu`, or `Jan 2` */
export function formatActivityTime(sentAt: string): string {
  const date = new Date(sentAt)
  const ageInDays = differenceInCalendarDays(Date.now(), date)
  if (ageInDays <= 1) {
    return ageInDays === 1 ? t('common.yesterday') : formatTime(date)
  }
  return ageInDays < DAYS_PER_WEEK ? formatWallTime(date, 'EEE') : formatDate(date)
}
