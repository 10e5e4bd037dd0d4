export const autoFill = {}

export const autoFillErrors = {}
