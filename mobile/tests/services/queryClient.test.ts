import { onlineManager, QueryObserver } from '@tanstack/react-query'

import { CodedError } from '../../src/api/errors'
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
