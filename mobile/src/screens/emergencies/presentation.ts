import { t } from 'i18next'

import type { EmergencyRead, EmergencyType } from '../../api/generated/types.gen'
import type { IconName } from '../../components/Icon'
import type { EmergencyContent } from '../../hooks/emergencies/useRaiseEmergency'
import { joinDetails } from '../../utils/text'

export const EMERGENCY_ICONS: Record<EmergencyType, IconName> = {
  medical: 'medkit',
  missing_child: 'body',
  disturbance: 'megaphone',
  fire: 'flame',
  other: 'alert-circle',
}

/** `0:42`, or `1:05:09` */
export function formatDuration(totalSeconds: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0')
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const seconds = padNumber(totalSeconds % 60)
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`
}

/** `Lobby steps · Main Campus` */
export function describeLocation({ location, campusName }: EmergencyRead): string {
  return joinDetails(location, campusName)
}

/** `Drill · Medical · Lobby steps · Main Campus` */
export function describeContent(content: EmergencyContent, campusName: string): string {
  return joinDetails(
    content.isDrill && t('emergencies.drill'),
    t(`emergencies.types.${content.type}`),
    content.location,
    campusName,
  )
}
