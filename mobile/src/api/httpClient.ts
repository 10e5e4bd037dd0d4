import axios from 'axios'

import { useSessionStore } from '../stores/sessionStore'
import { client } from './generated/client.gen'

export const REQUEST_TIMEOUT_MS = 15_000

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Rejects a 200 response that is not JSON, such as a Wi-Fi sign-in page.
  transitional: { silentJSONParsing: false },
})

export function configureHttpClient(apiUrl: string): void {
  client.setConfig({
    axios: httpClient,
    baseURL: apiUrl.replace(/\/$/, ''),
    auth: () => useSessionStore.getState().token ?? undefined,
  })
}

/** Turns a path from a response, such as a `photoUrl`, into an absolute URL. */
export function buildApiUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`
}

export interface RemoteSource {
  uri: string
  headers: Record<string, string>
}

/** What an image, a video player or a download needs to fetch `path` as the signed-in user. */
export function buildRemoteSource(path: string): RemoteSource {
  const { token } = useSessionStore.getState()
  return { uri: buildApiUrl(path), headers: { Authorization: `Bearer ${token}` } }
}
