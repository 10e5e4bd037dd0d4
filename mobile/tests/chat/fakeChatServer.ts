import type { Socket } from 'socket.io-client'

import type {
  ChannelJoin,
  ChannelRead,
  ErrorRead,
  MessageCreate,
  MessageRead,
  ServerEvents,
} from '../../src/api/generated/types.gen'
import type { AppServices } from '../../src/services/appServices'
import { fakeServer, matchPath } from '../support/fakeServer'

export const CHANNEL_ID = 'channel-1'
export const SELF = { id: 'membership-of-user-1', name: 'Maria Bell', photoUrl: null }
const OMAR = { id: 'membership-of-omar', name: 'Omar Reyes', photoUrl: null }

const CHANGES_PAGE_SIZE = 100

export function buildMessage(sequence: number, overrides: Partial<MessageRead> = {}): MessageRead {
  return {
    id: `message-${sequence}`,
    channelId: CHANNEL_ID,
    sequence,
    revision: sequence,
    status: 'visible',
    sender: OMAR,
    body: `Message ${sequence}`,
    photo: null,
    sentAt: '2020-01-05T09:00:00-06:00',
    ...overrides,
  }
}

/** One channel, served over HTTP and over the socket of each attached `AppServices`. */
export class FakeChatServer {
  readonly messages: MessageRead[] = []
  readonly sendRequests: MessageCreate[] = []
  lastReadSequence = 0
  /** Runs before a send is stored. It may delay the send or refuse it. */
  beforeStore: (request: MessageCreate) => Promise<ErrorRead | void> = async () => {}
  losesAcknowledgements = false
  private revision = 0

  constructor(messageCount = 0) {
    this.addMessages(messageCount)
    const channelPath = `/channels/${CHANNEL_ID}`
    fakeServer.onGet(matchPath('/channels')).reply(() => [200, [this.getChannel()]])
    fakeServer.onGet(matchPath(channelPath)).reply(() => [200, this.getChannel()])
    fakeServer.onPut(matchPath(`${channelPath}/read`)).reply(({ data }) => {
      this.lastReadSequence = JSON.parse(data).sequence
      return [200, this.getChannel()]
    })
    fakeServer.onGet(matchPath(`${channelPath}/messages`)).reply(({ url = '' }) => {
      const { searchParams } = new URL(url)
      const beforeSequence = Number(searchParams.get('beforeSequence') ?? Infinity)
      const items = this.messages
        .filter(({ sequence }) => sequence < beforeSequence)
        .slice(-Number(searchParams.get('limit')))
      return [200, { items: items.reverse(), nextCursor: null, revision: this.revision }]
    })
  }

  connect({ socket }: AppServices): void {
    socket.connected = true
    const emitWithAck = async (name: string, request: ChannelJoin & MessageCreate) =>
      name === 'join' ? this.listChanges(request) : this.storeMessage(request)
    jest.spyOn(socket, 'timeout').mockReturnValue({ emitWithAck } as never)
  }

  addMessage(overrides: Partial<MessageRead> = {}): MessageRead {
    const message = buildMessage(this.messages.length + 1, {
      revision: ++this.revision,
      ...overrides,
    })
    this.messages.push(message)
    return message
  }

  addMessages(count: number): MessageRead[] {
    return Array.from({ length: count }, () => this.addMessage())
  }

  deleteMessage(sequence: number): MessageRead {
    const tombstone = buildMessage(sequence, {
      status: 'deleted',
      body: '',
      revision: ++this.revision,
    })
    this.messages[sequence - 1] = tombstone
    return tombstone
  }

  getChannel(): ChannelRead {
    const unreadMessages = this.messages
      .slice(this.lastReadSequence)
      .filter(({ sender, status }) => sender.id !== SELF.id && status === 'visible')
    return {
      id: CHANNEL_ID,
      kind: 'campus',
      name: 'Main Campus',
      otherMember: null,
      lastMessage: this.messages.at(-1) ?? null,
      lastSequence: this.messages.length,
      lastRevision: this.revision,
      lastReadSequence: this.lastReadSequence,
      unreadCount: unreadMessages.length,
      isMuted: false,
      canSend: true,
      canManage: false,
      canLeave: false,
      canRemoveMessages: false,
    }
  }

  private listChanges({ afterRevision }: ChannelJoin) {
    const items = this.messages
      .filter(({ revision }) => revision > (afterRevision ?? this.revision))
      .sort((a, b) => a.revision - b.revision)
      .slice(0, CHANGES_PAGE_SIZE)
    const revision = items.at(-1)?.revision ?? this.revision
    return { items, revision, hasMore: revision < this.revision }
  }

  private async storeMessage(request: MessageCreate): Promise<MessageRead | ErrorRead> {
    this.sendRequests.push(request)
    const reply =
      (await this.beforeStore(request)) ??
      this.messages.find(({ id }) => id === request.id) ??
      this.addMessage({ id: request.id, body: request.body, sender: SELF })
    if (this.losesAcknowledgements) {
      throw new Error('operation has timed out')
    }
    return reply
  }
}

export function receiveEvent<Name extends keyof ServerEvents>(
  { socket }: { socket: Socket },
  name: Name,
  payload: ServerEvents[Name],
): void {
  socket.listeners<string>(name).forEach((listener) => listener(payload))
}
