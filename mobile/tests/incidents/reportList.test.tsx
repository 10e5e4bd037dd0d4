import { act, renderHook, waitFor } from '@testing-library/react-native'

import type { IncidentTab } from '../../src/api/generated/types.gen'
import { AppProviders } from '../../src/AppProviders'
import { useReports } from '../../src/hooks/incidents/reports'
import { buildAccount } from '../support/accounts'
import { fakeServer, matchPath } from '../support/fakeServer'
import { launchServices, signIn } from '../support/services'

test('a loss of access on the Drafts tab leaves no report to show on the next tab', async () => {
  const services = await signIn(await launchServices(), buildAccount('leader'))
  const request = fakeServer.onGet(matchPath('/incidents'))
  request.replyOnce(200, { items: [{ id: 'report-of-omar' }], nextCursor: null })
  request.reply(200, { items: [], nextCursor: null })
  const { result, rerender } = renderHook((tab: IncidentTab) => useReports(tab, {}), {
    initialProps: 'all',
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  })
  await waitFor(() => expect(result.current.data).toHaveLength(1))
  rerender('drafts')

  await act(() => services.session.applyAccount(buildAccount('member')))
  rerender('all')

  expect(result.current.data).toBeUndefined()
  await waitFor(() => expect(result.current.data).toEqual([]))
})
