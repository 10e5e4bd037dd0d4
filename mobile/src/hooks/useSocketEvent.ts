import { useEffect, useEffectEvent } from 'react'
import type { Socket } from 'socket.io-client'

import type { ServerEvents } from '../api/generated/types.gen'
import { useAppServices } from './useAppServices'

type SocketEvents = ServerEvents & { connect: undefined }

export function useSocketEvent<Name extends keyof SocketEvents>(
  name: Name,
  listener: (payload: SocketEvents[Name]) => void,
): void {
  // The library's listener types do not resolve for a generic event name.
  const socket: Socket = useAppServices().socket
  const handleEvent = useEffectEvent(listener)

  useEffect(() => {
    const callListener = (payload: SocketEvents[Name]) => handleEvent(payload)
    socket.on<string>(name, callListener)
    return () => void socket.off<string>(name, callListener)
  }, [name, socket])
}
