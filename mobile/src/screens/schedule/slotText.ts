import { t } from 'i18next'

import type { EventSummaryRead } from '../../api/generated/types.gen'
import { joinDetails } from '../../utils/text'
import { countOpenSlots } from './calendarDays'

/** `needs CPR, First aid`, or an empty string. */
export function describeRequirements(accoladeNames: string[]): string {
  return accoladeNames.length > 0
    ? t('schedule.slots.needs', { names: accoladeNames.join(', ') })
    : ''
}

/** `3 events · 2 open slots` */
export function summarizeEvents(events: EventSummaryRead[]): string {
  const openCount = countOpenSlots(events)
  return joinDetails(
    t('schedule.calendar.eventCount', { count: events.length }),
    openCount > 0 && t('schedule.calendar.openSlotCount', { count: openCount }),
  )
}
