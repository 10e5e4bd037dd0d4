import { QueryClient } from '@tanstack/react-query'
import { waitFor } from '@testing-library/react-native'

import { CodedError } from '../../src/api/errors'
import { PERSISTED, restoreQueries, startSavingQueries } from '../../src/services/queryPersistence'
import { launchServices } from '../support/services'

/** Runs `fillCache`, and returns the data that the next launch would start with. */
async function listRestoredData(
  fillCache: (queryClient: QueryClient) => Promise<unknown>,
): Promise<unknown[]> {
  const { queryClient, storage } = await launchServices()
  const stopSaving = startSavingQueries(queryClient, storage.cache, console.error)
  await fillCache(queryClient)
  await waitFor(async () => expect(await storage.cache.read('queries')).not.toBeNull())
  stopSaving()
  const restoredClient = new QueryClient()
  await restoreQueries(restoredClient, storage.cache)
  return restoredClient
    .getQueryCache()
    .getAll()
    .map(({ state }) => state.data)
}

function fetchPersisted(queryClient: QueryClient, name: string, result: string | Error) {
  const queryFn = () => (result instanceof Error ? Promise.reject(result) : Promise.resolve(result))
  return queryClient.prefetchQuery({ queryKey: [name], queryFn, staleTime: 0, ...PERSISTED })
}

test('only the queries that opt in are stored', async () => {
  const restoredData = await listRestoredData(async (queryClient) => {
    await queryClient.prefetchQuery({ queryKey: ['watchlist'], queryFn: () => 'secret' })
    await fetchPersisted(queryClient, 'schedule', 'shifts')
  })

  expect(restoredData).toEqual(['shifts'])
})

test('data outlasts a refetch that could not connect', async () => {
  const restoredData = await listRestoredData(async (queryClient) => {
    await fetchPersisted(queryClient, 'schedule', 'shifts')
    await fetchPersisted(queryClient, 'schedule', new CodedError('unreachable'))
  })

  expect(restoredData).toEqual(['shifts'])
})

test('data that the server now refuses is not stored', async () => {
  const restoredData = await listRestoredData(async (queryClient) => {
    await fetchPersisted(queryClient, 'report', 'narrative')
    await fetchPersisted(queryClient, 'report', new CodedError('forbidden'))
  })

  expect(restoredData).toEqual([])
})

test('a query beyond the size limit is left out', async () => {
  const restoredData = await listRestoredData(async (queryClient) => {
    await fetchPersisted(queryClient, 'schedule', 'shifts')
    await fetchPersisted(queryClient, 'history', 'x'.repeat(2_000_000))
  })

  expect(restoredData).toEqual(['shifts'])
})
