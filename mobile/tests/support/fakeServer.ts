import AxiosMockAdapter from 'axios-mock-adapter'

import { httpClient } from '../../src/api/httpClient'

export const API_URL = 'https://api.example.org'

/** Answers the app's HTTP requests. It is reset before each test. */
export const fakeServer = new AxiosMockAdapter(httpClient)

/** Matches `path` with any query string. */
export function matchPath(path: string): RegExp {
  return new RegExp(`^${API_URL}${path}(\\?|$)`)
}
