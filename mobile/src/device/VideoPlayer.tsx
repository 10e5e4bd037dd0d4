import { useEventListener } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useEffect } from 'react'

import type { RemoteSource } from '../api/httpClient'

export interface VideoPlayerProps {
  source: RemoteSource
  /** Playback pauses when this turns false, as when an alert opens another screen. */
  isInFront: boolean
  onError: () => void
}

export function NativeVideoPlayer({ source, isInFront, onError }: VideoPlayerProps) {
  const player = useVideoPlayer(source)
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError()
    }
  })
  useEffect(() => {
    if (!isInFront) {
      player.pause()
    }
  }, [isInFront, player])
  return <VideoView player={player} nativeControls style={{ aspectRatio: 16 / 9 }} />
}
