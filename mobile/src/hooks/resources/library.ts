import { queryOptions, useQuery } from '@tanstack/react-query'

import { CodedError } from '../../api/errors'
import { readOfflineResourcesOptions } from '../../api/generated/@tanstack/react-query.gen'
import type {
  OfflineResourcesRead,
  ResourceFileRead,
  ResourceRead,
} from '../../api/generated/types.gen'
import type { QueryState } from '../../components/states/QueryView'
import { useDeviceServices } from '../../device/DeviceServices'
import type { FileStore } from '../../device/fileStore'
import { loadPdf } from '../../services/resources/offlineCopy'

// The response holds the text of every SOP.
const LIBRARY_TIMEOUT_MS = 60_000

export function buildLibraryOptions() {
  return readOfflineResourcesOptions({ timeout: LIBRARY_TIMEOUT_MS })
}

export function buildPdfOptions(fileStore: FileStore, file: ResourceFileRead) {
  return queryOptions({
    queryKey: ['resourcePdf', file.mediaId],
    queryFn: () => loadPdf(fileStore, file),
    networkMode: 'offlineFirst',
    staleTime: 0,
  })
}

function selectResources({ resources }: OfflineResourcesRead): ResourceRead[] {
  return resources
}

function selectPinnedResources({ resources }: OfflineResourcesRead): ResourceRead[] {
  return resources.filter((resource) => resource.isPinned)
}

/** Every resource, by title. `useOfflineResourceSync` makes it available offline. */
export function useResources() {
  return useQuery({ ...buildLibraryOptions(), select: selectResources })
}

/** The emergency protocols, by title, from the offline copy. The `Resource` route opens one. */
export function usePinnedProtocols() {
  return useQuery({ ...buildLibraryOptions(), select: selectPinnedResources })
}

export function useResource(resourceId: string): QueryState<ResourceRead> {
  const { data: resources, error, isPaused, isSuccess, isFetching, refetch } = useResources()
  const data = resources?.find(({ id }) => id === resourceId)
  const isMissing = !data && isSuccess && !isFetching && !isPaused
  return { data, error: isMissing ? new CodedError('not_found') : error, isPaused, refetch }
}

/** Its data is the URI of the phone's copy. */
export function usePdf(file: ResourceFileRead) {
  return useQuery(buildPdfOptions(useDeviceServices().fileStore, file))
}
