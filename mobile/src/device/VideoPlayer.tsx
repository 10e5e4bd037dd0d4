import { useVideoPlayer, VideoView } from 'expo-video'

import type { RemoteSource } from '../api/httpClient'

export interface VideoPlayerProps {
  source: RemoteSource
}

export function NativeVideoPlayer({ source }: VideoPlayerProps) {
  const player = useVideoPlayer(source)
  return <VideoView player={player} style={{ aspectRatio: 16 / 9 }} />
}
