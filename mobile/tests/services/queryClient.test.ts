import { InfiniteQueryObserver, onlineManager, QueryObserver } from '@tanstack/react-query'
import { waitFor } from '@testing-library/react-native'

import { CodedError, type ErrorCode } from '../../src/api/errors'
import { invalidateTopics } from '../../src/services/queryClient'
import { launchServices } from '../support/services'

test('invalidateTopics resolves when its refetch loses the connection', async () => {
  const { queryClient } = await launchServices()
  const observer = new QueryObserver<string>(queryClient, {
    queryKey: [{ tags: ['members'] }],
    initialData: 'cached',
    retry: 1,
    retryDelay: 0,
    async queryFn() {
      await Promise.resolve()
      onlineManager.setOnline(false)
      throw new CodedError('unreachable')
    },
  })
  const unsubscribe = observer.subscribe(() => {})

  await invalidateTopics(queryClient, ['members'])

  expect(observer.getCurrentResult()).toMatchObject({ data: 'cached', isStale: true })
  unsubscribe()
})

describe('an open query whose request failed', () => {
  afterEach(() => jest.useRealTimers())

  async function countRequestsInOneMinute(code: ErrorCode): Promise<number> {
    const { queryClient } = await launchServices()
    jest.useFakeTimers()
    const queryFn = jest.fn().mockRejectedValueOnce(new CodedError(code)).mockResolvedValue('data')
    const observer = new QueryObserver(queryClient, { queryKey: ['list'], queryFn })
    const unsubscribe = observer.subscribe(() => {})
    await jest.advanceTimersByTimeAsync(60_000)
    unsubscribe()
    return queryFn.mock.calls.length
  }

  test('is repeated until the server has recovered', async () => {
    expect(await countRequestsInOneMinute('unavailable')).toBe(2)
  })

  test('is not repeated after a refusal', async () => {
    expect(await countRequestsInOneMinute('forbidden')).toBe(1)
  })
})

/** Starts a prefetch whose response predates a change, and reports the change while it is in flight. */
async function changeDuringPrefetch() {
  const { queryClient } = await launchServices()
  let respond = (_data: string) => {}
  const queryFn = jest
    .fn<Promise<string>, []>()
    .mockReturnValueOnce(new Promise((resolve) => (respond = resolve)))
    .mockResolvedValue('current')
  const options = { queryKey: [{ tags: ['tasks'] }], queryFn }
  void queryClient.prefetchQuery(options)
  await invalidateTopics(queryClient, ['tasks'])
  return { queryClient, options, finishPrefetch: () => respond('outdated') }
}

test('a prefetch that was in flight during a change is cached as stale', async () => {
  const { queryClient, options, finishPrefetch } = await changeDuringPrefetch()

  finishPrefetch()

  await waitFor(() =>
    expect(queryClient.getQueryState(options.queryKey)).toMatchObject({
      data: 'outdated',
      isInvalidated: true,
    }),
  )
})

test('a screen that opens during an outdated prefetch gets current data', async () => {
  const { queryClient, options, finishPrefetch } = await changeDuringPrefetch()
  const observer = new QueryObserver(queryClient, options)
  const unsubscribe = observer.subscribe(() => {})

  finishPrefetch()

  await waitFor(() => expect(observer.getCurrentResult().data).toBe('current'))
  unsubscribe()
})

/** Caches three stale pages of a list, then opens the list. */
async function reopenList() {
  const { queryClient } = await launchServices()
  const queryKey = ['list']
  queryClient.setQueryData(queryKey, { pages: [1, 2, 3], pageParams: [1, 2, 3] }, { updatedAt: 1 })
  const queryFn = jest.fn(async ({ pageParam }: { pageParam: number }) => pageParam)
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey,
    queryFn,
    initialPageParam: 1,
    getNextPageParam: (page: number) => page + 1,
  })
  const unsubscribe = observer.subscribe(() => {})
  await waitFor(() => expect(queryClient.isFetching()).toBe(0))
  unsubscribe()
  return { queryFn, pages: observer.getCurrentResult().data?.pages }
}

test('a stale list of several pages reopens with one request', async () => {
  const { queryFn } = await reopenList()

  expect(queryFn).toHaveBeenCalledTimes(1)
})

test('a stale list reopens with all of its pages while offline', async () => {
  onlineManager.setOnline(false)

  const { pages } = await reopenList()

  expect(pages).toEqual([1, 2, 3])
})
