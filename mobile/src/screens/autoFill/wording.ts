import type { ProposedShiftRead } from '../../api/generated/types.gen'
import { formatDay, formatTime } from '../../utils/wallTime'

/** `Medical, Sun, Jan 17, 9:00 AM` */
export function describeShift({ roleName, startsAt }: ProposedShiftRead): string {
  return `${roleName}, ${formatDay(startsAt)}, ${formatTime(startsAt)}`
}
