import type { VideoPlayerProps } from '../../src/device/VideoPlayer'

export function FakeVideoPlayer({ source }: VideoPlayerProps) {
  return <video controls src={source.uri} />
}
