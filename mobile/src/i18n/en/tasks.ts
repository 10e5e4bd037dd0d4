export const tasks = {}

export const tasksErrors = {}
