export const availability = {}

export const availabilityErrors = {}
