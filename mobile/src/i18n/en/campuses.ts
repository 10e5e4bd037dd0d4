export const campuses = {}

export const campusesErrors = {}
