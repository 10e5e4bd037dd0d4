import { io, type Socket } from 'socket.io-client'

import { useSessionStore } from '../stores/sessionStore'
import { CodedError } from './errors'
import type { ClientEvents, ErrorRead, ServerEvents } from './generated/types.gen'
import { REQUEST_TIMEOUT_MS } from './httpClient'

type ServerListeners = { [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void }

type ClientEmitters = {
  [Name in keyof ClientEvents]: (
    request: ClientEvents[Name]['request'],
    acknowledge: (acknowledgement: ClientEvents[Name]['acknowledgement']) => void,
  ) => void
}

export type ApiSocket = Socket<ServerListeners, ClientEmitters>

export function createSocket(apiUrl: string): ApiSocket {
  return io(apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: 10_000,
    auth: (sendCredentials) => sendCredentials({ token: useSessionStore.getState().token }),
  })
}

/** Resolves to the acknowledgement. Rejects with the refusal's code, or with `unreachable`. */
export async function emitClientEvent<Name extends keyof ClientEvents>(
  // The library's emitter types do not resolve for a generic event name.
  socket: Socket,
  name: Name,
  request: ClientEvents[Name]['request'],
): Promise<Exclude<ClientEvents[Name]['acknowledgement'], ErrorRead>> {
  if (!socket.connected) {
    throw new CodedError('unreachable')
  }
  const reply = socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck<string>(name, request)
  // After a missed ping the library buffers the event for the next connection, whoever's it is.
  socket.sendBuffer = []
  const acknowledgement = await reply.catch(() => {
    throw new CodedError('unreachable')
  })
  if ('code' in acknowledgement) {
    throw new CodedError(acknowledgement.code)
  }
  return acknowledgement
}
