import { useQueries, useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import { readOfflineCopy, writeOfflineCopy } from '../../services/resources/offlineCopy'
import { createSerialQueue } from '../../services/serialQueue'
import { useAppServices } from '../useAppServices'
import { buildLibraryOptions, buildPdfOptions } from './library'

/** Keeps the library and its pinned PDFs on the phone, and restores the library at launch. */
export function useOfflineResourceSync(): void {
  const services = useAppServices()
  const { device, queryClient } = services
  const { data: library, dataUpdatedAt } = useQuery(buildLibraryOptions())
  const isFromServer = dataUpdatedAt > 0
  const [runInOrder] = useState(createSerialQueue)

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
      runInOrder(() => writeOfflineCopy(services, library)).catch(device.crashReporter.reportError)
    }
  }, [device, isFromServer, library, runInOrder, services])
}
