import { Image, type ImageProps } from 'expo-image'
import { useMemo } from 'react'

import { buildRemoteSource } from '../api/httpClient'

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  /** A path on the server, which starts with a slash, or the URI of a file on the phone. */
  path: string
}

/** Caches in memory only, unless `cachePolicy` says otherwise. */
export function RemoteImage({ path, ...props }: RemoteImageProps) {
  const source = useMemo(
    () => (path.startsWith('/') ? buildRemoteSource(path) : { uri: path }),
    [path],
  )
  return (
    <Image
      source={source}
      recyclingKey={path}
      cachePolicy="memory"
      accessibilityLabel=""
      {...props}
    />
  )
}
