export const emergencies = {}

export const emergenciesErrors = {}
