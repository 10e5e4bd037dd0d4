export function OpenIncidentsBadge() {
  return null
}
