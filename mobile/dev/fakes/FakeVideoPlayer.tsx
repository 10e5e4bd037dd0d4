import { useEffect, useState } from 'react'

import type { VideoPlayerProps } from '../../src/device/VideoPlayer'
import { fetchBlob } from './fileStore'

/** A browser's video element cannot send a header, so the whole file is fetched first. */
export function FakeVideoPlayer({ source, onError }: VideoPlayerProps) {
  const [objectUrl, setObjectUrl] = useState<string>()
  useEffect(() => {
    fetchBlob(source).then((blob) => setObjectUrl(URL.createObjectURL(blob)), onError)
  }, [onError, source])
  return <video controls src={objectUrl} onError={onError} style={{ aspectRatio: 16 / 9 }} />
}
