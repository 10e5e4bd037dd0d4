import type { QueryClient, QueryKey } from '@tanstack/react-query'

/**
 * A response in flight may predate the event, so another request follows it. Cancelling it instead
 * would keep a busy channel from ever loading on a slow connection.
 */
export async function refetchAfterEvent(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  const refetch = () => queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false })
  if (queryClient.isFetching({ queryKey }) > 0) {
    await refetch()
  }
  await refetch()
}
