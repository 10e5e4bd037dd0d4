import type { ExportKind } from '../api/generated/types.gen'
import { buildRemoteSource } from '../api/httpClient'
import { getChurchNow, toRequestDate } from '../utils/wallTime'
import { useApiMutation } from './useApiMutation'
import { useAppServices } from './useAppServices'

/** A mutation, because the server audits each download and a query could repeat it. */
export function useShareExport() {
  const { fileStore } = useAppServices().device

  function shareExport(kind: ExportKind): Promise<void> {
    const fileName = `watchpost-${kind}-${toRequestDate(getChurchNow())}.csv`
    return fileStore.shareFile(buildRemoteSource(`/exports/${kind}`), fileName, 'text/csv')
  }

  return useApiMutation({ mutationFn: shareExport }, ['audit'])
}
