import * as Sentry from '@sentry/react-native'

import { createSentryCrashReporter } from '../../src/device/crashReporter'

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }))

const USER_TEXT = 'Mr O’Dell fell by the café'
const CODE_FRAME = { filename: 'app:///main.jsbundle', function: 'saveDraft', lineno: 1, colno: 42 }

function sendEvent(): unknown {
  createSentryCrashReporter('https://key@sentry.example.org/1')
  const { beforeSend } = jest.mocked(Sentry.init).mock.calls[0][0]
  return beforeSend?.(
    {
      type: undefined,
      message: USER_TEXT,
      transaction: USER_TEXT,
      breadcrumbs: [{ message: USER_TEXT }],
      contexts: { react: { componentStack: USER_TEXT } },
      extra: { __serialized__: { narrative: USER_TEXT } },
      request: { url: `https://api.example.org/incidents?search=${USER_TEXT}` },
      tags: { screen: USER_TEXT },
      user: { username: USER_TEXT },
      exception: {
        values: [
          {
            type: USER_TEXT,
            value: USER_TEXT,
            mechanism: { type: 'generic', data: { detail: USER_TEXT } },
            stacktrace: {
              frames: [
                { filename: USER_TEXT, function: 'Dell' },
                { ...CODE_FRAME, vars: { text: USER_TEXT } },
              ],
            },
          },
        ],
      },
    },
    {},
  )
}

beforeEach(() => jest.clearAllMocks())

test('an event built from an error holding user text carries none of it', () => {
  expect(JSON.stringify(sendEvent())).not.toContain('Dell')
})

test('an event keeps the position in the code', () => {
  expect(sendEvent()).toMatchObject({
    exception: { values: [{ stacktrace: { frames: [CODE_FRAME] } }] },
  })
})

test('Sentry stays off without a DSN', () => {
  createSentryCrashReporter(undefined).reportError(new Error(USER_TEXT))

  expect(
    [Sentry.init, Sentry.captureException].flatMap((mock) => jest.mocked(mock).mock.calls),
  ).toEqual([])
})
