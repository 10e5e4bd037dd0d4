export const substitutions = {}

export const substitutionsErrors = {}
