import type { ErrorEvent, StackFrame } from '@sentry/react-native'

// Engines parse a stack from text that starts with the message, so a multi-line message can
// produce false frames. Only a frame with a position and identifier-like names is kept.
const SYMBOL_PATTERN = /^[\w$.<>?]{1,100}$/
const BUNDLE_PATTERN = /^app:\/\/\/[\w.]+\.(js)?bundle$/

function isCodeFrame({ filename = '', function: functionName = '?', colno }: StackFrame): boolean {
  return BUNDLE_PATTERN.test(filename) && SYMBOL_PATTERN.test(functionName) && colno !== undefined
}

/** Builds the event that leaves the phone from a list of allowed fields. It has no message. */
export function reduceCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    debug_meta: event.debug_meta,
    exception: {
      values: event.exception?.values?.map(({ type = '', mechanism, stacktrace }) => ({
        type: SYMBOL_PATTERN.test(type) ? type : 'Error',
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: {
          frames: stacktrace?.frames?.filter(isCodeFrame).map((frame) => ({
            filename: frame.filename,
            function: frame.function,
            lineno: frame.lineno,
            colno: frame.colno,
          })),
        },
      })),
    },
  }
}
