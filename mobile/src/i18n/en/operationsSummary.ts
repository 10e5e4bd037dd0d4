export const operationsSummary = {}

export const operationsSummaryErrors = {}
