export function OperationsSummaryBadge() {
  return null
}
