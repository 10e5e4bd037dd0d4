import * as Sentry from '@sentry/react-native'

import { reduceCrashEvent } from './crashEvents'

export interface CrashReporter {
  reportError(error: unknown): void
}

/** Without a `dsn` nothing is reported. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError() {} }
  }
  Sentry.init({
    dsn,
    // Native events do not pass through `beforeSend`, so the native SDK stays off.
    enableNative: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    // Breadcrumbs carry URLs, which hold search words and signed photo addresses.
    maxBreadcrumbs: 0,
    beforeSend: reduceCrashEvent,
  })
  return { reportError: (error) => void Sentry.captureException(error) }
}
