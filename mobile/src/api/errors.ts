import { isAxiosError, isCancel } from 'axios'

import type { ErrorRead } from './generated/types.gen'

/** The server's codes, and the failures that happen on the phone. */
export type ErrorCode = ErrorRead['code'] | 'unreachable' | 'camera_denied' | 'unexpected'

/** A failure that is not an HTTP response, such as a refused socket event. */
export class CodedError extends Error {
  constructor(readonly code: ErrorCode) {
    super(code)
    this.name = 'CodedError'
  }
}

const TRANSIENT_CODES: ErrorCode[] = [
  'unreachable',
  'unavailable',
  'internal_error',
  'rate_limited',
  // Queued work waits for its user's next sign-in.
  'unauthenticated',
]

export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof CodedError) {
    return error.code
  }
  if (!isAxiosError<Partial<ErrorRead> | undefined>(error) || isCancel(error)) {
    return 'unexpected'
  }
  if (error.response?.data?.code) {
    return error.response.data.code
  }
  // Without a code, the response is from a proxy or a Wi-Fi sign-in page.
  return error.response?.status === 413 ? 'too_large' : 'unreachable'
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_CODES.includes(getErrorCode(error))
}

/** Whether the server says that the user may not see the data, or that it is gone. */
export function isRefusal(error: unknown): boolean {
  return ['forbidden', 'no_membership', 'not_found'].includes(getErrorCode(error))
}
