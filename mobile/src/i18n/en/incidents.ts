export const incidents = {}

export const incidentsErrors = {}
