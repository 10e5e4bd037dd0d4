import { useInfiniteQuery, useQuery } from '@tanstack/react-query'

import {
  countUnreadAlertsOptions,
  listAlertsInfiniteOptions,
  markAllAlertsReadMutation,
} from '../../api/generated/@tanstack/react-query.gen'
import type { AlertRead } from '../../api/generated/types.gen'
import { PERSISTED } from '../../services/queryPersistence'
import { buildPagingOptions } from '../paging'
import { useApiMutation } from '../useApiMutation'

export function useAlerts() {
  return useInfiniteQuery({
    ...listAlertsInfiniteOptions(),
    ...buildPagingOptions<AlertRead>(),
    ...PERSISTED,
  })
}

export function useUnreadAlertCount(): number {
  return useQuery({ ...countUnreadAlertsOptions(), ...PERSISTED }).data?.unreadCount ?? 0
}

export function useMarkAllAlertsRead() {
  return useApiMutation(markAllAlertsReadMutation(), ['alerts'])
}
