import { t } from 'i18next'

import type { TimeZoneRead } from '../../api/generated/types.gen'
import type { Option } from '../../components/overlays/OptionSheet'
import { formatTime, getNowAtOffset } from '../../utils/wallTime'

/** Shows `America/New_York` as its city, with its region and current time to recognize it by. */
export function buildTimeZoneOption({ name, utcOffsetMinutes }: TimeZoneRead): Option<string> {
  const [region, ...places] = name.replaceAll('_', ' ').split('/')
  return {
    value: name,
    label: places.reverse().join(', ') || region,
    description: t('onboarding.timeZoneNow', {
      region,
      time: formatTime(getNowAtOffset(utcOffsetMinutes)),
    }),
  }
}

/** A phone may know its zone by an older name, such as `Asia/Calcutta`. */
export function findTimeZone(
  timeZones: TimeZoneRead[],
  name: string | null,
): TimeZoneRead | undefined {
  return timeZones.find((zone) => name !== null && [zone.name, ...zone.aliases].includes(name))
}
