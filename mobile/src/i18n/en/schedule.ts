export const schedule = {}

export const scheduleErrors = {}
