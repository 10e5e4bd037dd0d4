import type { MessageHistoryRead, MessageRead } from '../../api/generated/types.gen'

/** The loaded part of a channel's history. */
export interface Conversation {
  /** By ascending `sequence`. */
  messages: MessageRead[]
  /** Where the loaded part starts. Above 1, the server has older messages. */
  firstSequence: number
  /** The cursor for `join`: every send and deletion up to it is applied. */
  revision: number
}

export function createConversation({ items, revision }: MessageHistoryRead): Conversation {
  return { messages: [...items].reverse(), firstSequence: items.at(-1)?.sequence ?? 1, revision }
}

/** The higher `revision` of a message wins. One from before the loaded part is left out. */
export function mergeMessages(
  conversation: Conversation,
  messages: MessageRead[],
  revision = conversation.revision,
): Conversation {
  const messagesById = new Map(conversation.messages.map((message) => [message.id, message]))
  for (const message of messages) {
    const knownRevision = messagesById.get(message.id)?.revision ?? 0
    if (message.sequence >= conversation.firstSequence && message.revision > knownRevision) {
      messagesById.set(message.id, message)
    }
  }
  return {
    ...conversation,
    messages: [...messagesById.values()].sort((a, b) => a.sequence - b.sequence),
    revision: Math.max(conversation.revision, revision),
  }
}

/** Merges one live change. The cursor advances only if no change before it is missing. */
export function mergeLiveMessage(conversation: Conversation, message: MessageRead): Conversation {
  const isNextChange = message.revision === conversation.revision + 1
  return mergeMessages(conversation, [message], isNextChange ? message.revision : undefined)
}

/** Moves the cursor back to the page's, since a deletion may have followed its snapshot. */
export function prependPage(conversation: Conversation, page: MessageHistoryRead): Conversation {
  return mergeMessages(
    {
      ...conversation,
      firstSequence: page.items.at(-1)?.sequence ?? 1,
      revision: Math.min(conversation.revision, page.revision),
    },
    page.items,
  )
}

export function keepNewestMessages(conversation: Conversation, count: number): Conversation {
  if (conversation.messages.length <= count) {
    return conversation
  }
  const messages = conversation.messages.slice(-count)
  return { ...conversation, messages, firstSequence: messages[0].sequence }
}

/** The newest `sequence` from someone else that has no missing message before it, or 0. */
export function getReadableSequence(conversation: Conversation, memberId: string): number {
  const { messages, firstSequence } = conversation
  const readableMessages = messages.filter(
    ({ sequence, sender }, index) => sequence === firstSequence + index && sender.id !== memberId,
  )
  return readableMessages.at(-1)?.sequence ?? 0
}
