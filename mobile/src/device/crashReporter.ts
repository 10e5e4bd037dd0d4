import * as Sentry from '@sentry/react-native'

export interface CrashReporter {
  reportError(error: unknown): void
}

export const sentryCrashReporter: CrashReporter = {
  reportError(error) {
    Sentry.captureException(error)
  },
}
