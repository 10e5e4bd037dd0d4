import { buildMessageRows } from '../../src/screens/chat/messageRows'
import { FakeChatServer, SELF } from './fakeChatServer'

const CONTEXT = {
  memberId: SELF.id,
  isDirect: false,
  lastReadSequence: 0,
  lastSequence: 0,
  openedAt: 0,
}

test('a day separator precedes the first message of each local day', () => {
  const times = [
    new Date(2020, 0, 5, 0, 0),
    new Date(2020, 0, 5, 23, 59, 59, 999),
    new Date(2020, 0, 6, 0, 0),
  ]
  const messages = new FakeChatServer(0)
    .addMessages(times.length)
    .map((message, index) => ({ ...message, sentAt: times[index].toISOString() }))

  const rows = buildMessageRows(messages, [], CONTEXT)

  expect(rows.map(({ content }) => typeof content === 'string')).toEqual([
    true,
    false,
    false,
    true,
    false,
  ])
})
