export const offboarding = {}

export const offboardingErrors = {}
