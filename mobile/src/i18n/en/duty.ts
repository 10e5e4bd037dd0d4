export const duty = {}

export const dutyErrors = {}
