export const accolades = {}

export const accoladesErrors = {}
