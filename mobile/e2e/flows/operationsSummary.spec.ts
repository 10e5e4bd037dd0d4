import { randomUUID } from 'node:crypto'

import { createImminentShift, requestJson } from '../support/duty'
import { test } from '../support/fixtures'

test('staffing rows open the event and the member', async ({ signInAs }) => {
  const omar = await signInAs('omar', { withContent: false })
  await createImminentShift(omar, ['Walter Higgins'])
  await omar.tap('More')
  await omar.expectText('3 to fix')

  await omar.tap(/^Readiness/, /2 open$/)
  await omar.expectText('Harvest supper')

  await omar.tap('Back', /Notifications not on$/)
  await omar.expectText(/^walter\+/)
})

test('an overdue check opens its task', async ({ signInAs }) => {
  const omar = await signInAs('omar', { withContent: false })
  await omar.tap('More', /^Readiness/)
  await omar.expectText('Nothing is scheduled')

  await requestJson(omar, 'POST', '/tasks', {
    id: randomUUID(),
    title: 'Check AED pads',
    details: 'Spare pads are in the office.',
    dueAt: new Date(Date.now() - 86_400_000).toISOString(),
  })

  await omar.tap(/^Check AED pads/)
  await omar.expectText('Spare pads are in the office.')
})
