import { createCampus } from '../../src/api/generated/sdk.gen'
import { ACCEPT_EARLIER_RESULT, CreateAttempts } from '../../src/services/createAttempts'
import { fakeServer, matchPath } from '../support/fakeServer'
import { launchServices } from '../support/services'

/** Loses the reply to a create of "East", retries, and returns the retry's precondition header. */
async function retryCreate(name: string, headers?: Record<string, null>): Promise<unknown> {
  await launchServices()
  fakeServer.onPost(matchPath('/campuses')).timeoutOnce()
  fakeServer.onPost(matchPath('/campuses')).reply(201, {})
  const attempts = new CreateAttempts()
  await attempts.send({ body: { id: 'campus-1', name: 'East' } }, createCampus).catch(() => {})
  await attempts.send({ body: { id: 'campus-1', name }, headers }, createCampus)
  return fakeServer.history.post[1].headers?.['If-None-Match']
}

test('an unchanged retry accepts the first result', async () => {
  expect(await retryCreate('East')).toBeUndefined()
})

test('an edited retry requires a new record', async () => {
  expect(await retryCreate('West')).toBe('*')
})

test('a caller that applies edits itself accepts the first result', async () => {
  expect(await retryCreate('West', ACCEPT_EARLIER_RESULT)).toBeUndefined()
})
