import { useInfiniteQuery, useQuery } from '@tanstack/react-query'

import {
  closeIncidentMutation,
  countIncidentsOptions,
  createIncidentFollowUpMutation,
  listIncidentsInfiniteOptions,
  readIncidentOptions,
  reopenIncidentMutation,
} from '../../api/generated/@tanstack/react-query.gen'
import type { IncidentRead, IncidentSummaryRead, IncidentTab } from '../../api/generated/types.gen'
import { buildRemoteSource } from '../../api/httpClient'
import type { IncidentFilters } from '../../services/incidents/draftFilters'
import { PERSISTED } from '../../services/queryPersistence'
import { buildPagingOptions } from '../paging'
import { useApiMutation } from '../useApiMutation'
import { useAppServices } from '../useAppServices'
import { useMembership } from '../useMembership'

/** Idle on the Drafts tab, which lists the phone's own copies. */
export function useReports(tab: IncidentTab, filters: IncidentFilters) {
  const isFiltered = Object.values(filters).some(Boolean)
  return useInfiniteQuery({
    ...listIncidentsInfiniteOptions({ query: { tab, ...filters } }),
    ...buildPagingOptions<IncidentSummaryRead>(),
    ...(!isFiltered && PERSISTED),
    // Placeholder rows would outlive a loss of access, and show again on the next tab.
    ...(tab === 'drafts' && { enabled: false, placeholderData: undefined }),
  })
}

export function useReport(incidentId: string) {
  const { isLeader } = useMembership()
  return useQuery({
    ...readIncidentOptions({ path: { incident_id: incidentId } }),
    // A leader's copy says whether it is linked to the watchlist, which is never stored.
    ...(!isLeader && PERSISTED),
  })
}

export function useIncidentCounts() {
  return useQuery({ ...countIncidentsOptions(), ...PERSISTED })
}

export function useCreateFollowUp() {
  return useApiMutation(createIncidentFollowUpMutation(), ['incidents'])
}

export function useCloseReport() {
  return useApiMutation(closeIncidentMutation(), ['incidents'])
}

export function useReopenReport() {
  return useApiMutation(reopenIncidentMutation(), ['incidents'])
}

export function useExportReport() {
  const { fileStore } = useAppServices().device

  function sharePdf({ id, snapshot }: IncidentRead): Promise<void> {
    const source = buildRemoteSource(`/incidents/${id}/pdf`)
    return fileStore.shareFile(source, `incident-report-${snapshot.number}.pdf`, 'application/pdf')
  }

  return useApiMutation({ mutationFn: sharePdf }, ['audit'])
}
