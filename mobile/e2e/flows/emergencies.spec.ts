import { createImminentShift, holdToSend, raiseEmergency, requestJson } from '../support/duty'
import { expect, test } from '../support/fixtures'

const EMPTY_CHURCH = { withContent: false }

test('three users go from check-in through help and all-clear to a report', async ({
  signInAs,
}) => {
  const omar = await signInAs('omar', EMPTY_CHURCH)
  await createImminentShift(omar, ['Maria Bell', 'Jon Tate'])
  const maria = await signInAs('maria')
  const jon = await signInAs('jon')
  for (const phone of [maria, jon]) {
    await phone.tap('Check in')
    await phone.expectText(/^On duty since/)
  }
  await jon.tap('More')

  await maria.tap('Get help', 'Medical')
  await maria.type('Where? (optional)', 'Lobby steps')
  await holdToSend(maria)

  await jon.expectText('Lobby steps · Main Campus')
  await jon.expectText('120 Example Road, Springfield')
  await jon.tap('I’m responding')
  await omar.tap('Holding post')
  await maria.expectText('Jon Tate is on the way.')
  await maria.expectText('Omar Reyes is holding post')
  await maria.expectText('Seen by 2 of 3')

  await jon.tap('Add update')
  await jon.type('Update', 'She is awake and talking.')
  await jon.tap('Send update')
  await maria.expectText('She is awake and talking.')

  await omar.tap('End alert', /^Give the all-clear/)
  await jon.expectText('All clear: Medical')
  await maria.tap('Write the report')
  await expect(maria.findField('What happened')).toHaveValue(/Jon Tate: She is awake and talking/)
  await maria.tap('Moderate', 'Review report', 'Submit report')
  await maria.expectText(/^Report .* sent$/)

  const { items } = await requestJson(omar, 'GET', '/incidents')
  expect(items).toMatchObject([{ displayTitle: 'Call for help: Medical', category: 'medical' }])
})

test('a call made offline is sent only by Retry', async ({ signInAs }) => {
  const maria = await signInAs('maria', EMPTY_CHURCH)
  await maria.tap('Get help', 'Fire')
  await maria.setConnected(false)

  await holdToSend(maria)
  await maria.expectText('Not confirmed. Use your radio or call 911')
  await maria.setConnected(true)
  await maria.expectNoText(/^No signal/)
  expect(await requestJson(maria, 'GET', '/emergencies/active')).toEqual([])

  await maria.tap('Retry')
  await maria.expectText('Maria Bell called for help')
})

test('a retry after a lost response raises one emergency', async ({ signInAs }) => {
  const maria = await signInAs('maria', EMPTY_CHURCH)
  await maria.tap('Get help', 'Fire')
  await maria.setConnected(false)
  await maria.page.route('**/emergencies', async (route) => {
    await route.fetch()
    await route.abort()
  })
  await holdToSend(maria)
  await expect(maria.findControl('Retry')).toBeEnabled()

  await maria.page.route('**/emergencies', (route) => route.continue())
  await maria.tap('Retry')

  await maria.expectText('Maria Bell called for help')
  expect(await requestJson(maria, 'GET', '/emergencies/active')).toHaveLength(1)
})

test('two emergencies at once are answered separately and reopened from Home', async ({
  signInAs,
}) => {
  const maria = await signInAs('maria', EMPTY_CHURCH)
  const jon = await signInAs('jon')
  await raiseEmergency(maria, { type: 'medical' })
  await jon.tap('I’m responding')
  await jon.expectText('Jon Tate is responding')

  await raiseEmergency(maria, { type: 'fire' })
  await jon.tap('Holding post')
  await jon.expectText('Jon Tate is holding post')

  await jon.restart()
  await jon.tap(/^Help needed: Medical/)
  await jon.expectText('Your team knows that you’re on the way.')
  await jon.tap(/^Help needed: Fire/)
  await jon.expectText('Your team knows that you’re holding your post.')
})

test('a drill is labelled from its start to its end', async ({ signInAs }) => {
  const omar = await signInAs('omar', EMPTY_CHURCH)
  const jon = await signInAs('jon')

  await omar.tap('Get help', 'Fire', 'This is a drill', 'Send without holding', 'Send alert')

  await jon.expectText(/^Drill · Help needed · /)
  await jon.tap('Call 911')
  await jon.expectText('This is only a drill')
  await jon.tap('Cancel')
  await omar.tap('End alert', /^Mark as a false alarm/)
  await jon.expectText('Drill · False alarm: Fire')
})
