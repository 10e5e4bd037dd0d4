import type { CrashReporter } from '../../src/device/crashReporter'

export function createFakeCrashReporter(): CrashReporter {
  return { reportError: (error) => console.error(error) }
}
