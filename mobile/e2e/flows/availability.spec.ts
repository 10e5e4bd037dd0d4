import { expect, test } from '../support/fixtures'
import { createEvent, formatTestDay } from './scheduleSetup'
import { createAcceptedShift, EMPTY_CHURCH } from './staffingSetup'

test('away dates show the shift that they clash with, and lead to it', async ({ signInAs }) => {
  const leader = await signInAs('omar', EMPTY_CHURCH)
  const member = await signInAs('maria')
  await createAcceptedShift(leader, member)

  await member.tap('More', /^My availability/, 'Add away dates')
  await member.pickDateTime(/^First day/, formatTestDay(-2))
  await member.pickDateTime(/^Last day/, formatTestDay(2))
  await member.tap('Save')

  await member.expectText('5 days')
  await member.expectText(/^You still have a shift then/)
  await member.tap(/Medical.*Morning service/)
  await expect(member.findControl('Ask for cover: Medical')).toBeVisible()
})

test('away dates can be removed', async ({ signInAs }) => {
  const member = await signInAs('maria', EMPTY_CHURCH)
  await member.tap('More', /^My availability/, 'Add away dates')
  await member.pickDateTime(/^First day/, formatTestDay())
  await member.tap('Save')
  await member.expectText('1 day')

  await member.tap(/^Remove /, 'Remove')

  await member.expectText(/^Going on a trip/)
})

test('serving weeks and a monthly limit reach the picker', async ({ signInAs }) => {
  const leader = await signInAs('omar', EMPTY_CHURCH)
  const member = await signInAs('maria')
  await createEvent(leader)

  await member.tap('More', /^My availability/, /^Weeks of the month/)
  await member.tap('1st', '2nd', 'Limit my shifts', /^Decrease/, 'Save')

  await member.expectText('3rd, 4th, 5th')
  await member.expectText('At most 3 shifts a month')
  await leader.tap('Schedule', 'List', /^Morning service/, 'Assign Medical')
  await leader.type('Search people', 'Maria')
  await leader.expectText(/^Doesn’t serve the (first|second) week/)
})

test('a copied calendar link lists own shifts until it is turned off', async ({ signInAs }) => {
  const leader = await signInAs('omar', EMPTY_CHURCH)
  const member = await signInAs('maria')
  await createAcceptedShift(leader, member)
  await member.page.context().grantPermissions(['clipboard-read', 'clipboard-write'])

  await member.tap('More', /^My availability/, /^Add my shifts/, 'Create my link', 'Copy link')
  await member.expectText('Link copied')
  const url = await member.page.evaluate(() => navigator.clipboard.readText())
  expect(await (await member.page.request.get(url)).text()).toContain('SUMMARY:Medical')

  await member.tap('Turn off link')
  await member.expectText('Turn off your link?')
  await member.tap('Turn off link')

  await member.expectText('Your shifts in your calendar')
  expect((await member.page.request.get(url)).status()).toBe(404)
})
