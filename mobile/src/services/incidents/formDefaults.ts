import type { IncidentShiftRead } from '../../api/generated/types.gen'

// As on the server, a shift is current from this long before it until this long after it.
const CURRENT_SHIFT_MARGIN_MS = 3_600_000

/** Returns the shift that is nearest to now, if it is within the margin. */
export function findCurrentShift(shifts: IncidentShiftRead[]): IncidentShiftRead | undefined {
  const now = Date.now()
  const measureDistance = ({ startsAt, endsAt }: IncidentShiftRead) =>
    Math.max(Date.parse(startsAt) - now, now - Date.parse(endsAt), 0)
  return shifts
    .filter((shift) => measureDistance(shift) <= CURRENT_SHIFT_MARGIN_MS)
    .sort((a, b) => measureDistance(a) - measureDistance(b))[0]
}

/** `2027-01-17T09:12:00-06:00`: the right instant even if the stored offset is out of date. */
export function formatCurrentMinute(utcOffsetMinutes: number): string {
  const wallTime = new Date(Date.now() + utcOffsetMinutes * 60_000).toISOString().slice(0, 16)
  const offset = new Date(Math.abs(utcOffsetMinutes) * 60_000).toISOString().slice(11, 16)
  return `${wallTime}:00${utcOffsetMinutes < 0 ? '-' : '+'}${offset}`
}
