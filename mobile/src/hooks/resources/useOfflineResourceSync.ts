import { useQueries, useQuery } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'

import { readOfflineCopy, writeOfflineCopy } from '../../services/resources/offlineCopy'
import { useAppServices } from '../useAppServices'
import { buildLibraryOptions, buildPdfOptions } from './library'

/** Keeps the library and its pinned PDFs on the phone, and restores the library at launch. */
export function useOfflineResourceSync(): void {
  const services = useAppServices()
  const { device, queryClient } = services
  const { data: library, dataUpdatedAt } = useQuery(buildLibraryOptions())
  const isFromServer = dataUpdatedAt > 0
  const lastWriteRef = useRef(Promise.resolve())

  useQueries({
    queries: (library?.files ?? []).map((file) => buildPdfOptions(device.fileStore, file)),
  })

  useEffect(() => {
    let isMounted = true
    const { queryKey } = buildLibraryOptions()
    readOfflineCopy(services).then((copy) => {
      if (isMounted && copy && !queryClient.getQueryData(queryKey)) {
        queryClient.setQueryData(queryKey, copy, { updatedAt: 0 })
      }
    }, device.crashReporter.reportError)
    return () => {
      isMounted = false
    }
  }, [device, queryClient, services])

  useEffect(() => {
    if (library && isFromServer) {
      lastWriteRef.current = lastWriteRef.current
        .then(() => writeOfflineCopy(services, library))
        .catch(device.crashReporter.reportError)
    }
  }, [device, isFromServer, library, services])
}
