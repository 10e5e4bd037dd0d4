import { io, type Socket } from 'socket.io-client'

import { useSessionStore } from '../stores/sessionStore'
import type { ServerEvents } from './generated/types.gen'

type ServerListeners = { [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void }

export type ApiSocket = Socket<ServerListeners, Record<string, (...args: any[]) => void>>

export function createSocket(apiUrl: string): ApiSocket {
  return io(apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: 10_000,
    auth: (sendCredentials) => sendCredentials({ token: useSessionStore.getState().token }),
  })
}
