export const rosterImport = {}

export const rosterImportErrors = {}
