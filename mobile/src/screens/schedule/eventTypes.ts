import { t } from 'i18next'

import type { EventType } from '../../api/generated/types.gen'
import { zEventType } from '../../api/generated/zod.gen'

export function listEventTypeOptions(): { value: EventType; label: string }[] {
  return zEventType.options.map((value) => ({ value, label: t(`schedule.types.${value}`) }))
}
