export const resources = {}

export const resourcesErrors = {}
