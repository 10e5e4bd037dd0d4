import { t } from 'i18next'

import type { EmergencyRead } from '../../api/generated/types.gen'
import { joinDetails } from '../../utils/text'

/** `Help needed`, or `Drill · All clear` */
export function describeStatus({ isDrill, status }: EmergencyRead): string {
  return joinDetails(isDrill && t('emergencies.drill'), t(`emergencies.statuses.${status}`))
}

/** `Help needed: Medical` */
export function describeHeadline(emergency: EmergencyRead): string {
  return `${describeStatus(emergency)}: ${t(`emergencies.types.${emergency.type}`)}`
}
