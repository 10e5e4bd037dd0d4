export const exports = {}

export const exportsErrors = {}
