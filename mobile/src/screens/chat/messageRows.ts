import { isSameDay } from 'date-fns/isSameDay'

import type { MessageRead } from '../../api/generated/types.gen'
import type { PendingEntry } from '../../hooks/chat/messages'
import { formatMessageDay } from './chatTime'

/** Each field is a primitive or a cached object, so an unchanged row has equal props. */
export interface MessageRowData {
  id: string
  content: MessageRead | PendingEntry
  dayLabel: string | null
  isFirstUnread: boolean
  showsSenderName: boolean
}

export interface RowContext {
  memberId: string
  isDirect: boolean
  /** The channel's state and the time when the member opened it. */
  lastReadSequence: number
  lastSequence: number
  openedAt: number
}

/** Sent messages in the server's order, then the unsent ones. */
export function buildMessageRows(
  messages: MessageRead[],
  pendingEntries: PendingEntry[],
  context: RowContext,
): MessageRowData[] {
  const firstUnread = messages.find((message) => wasUnreadOnOpening(message, context))
  const sentRows = messages.map((message, index) => {
    const previous: MessageRead | undefined = messages[index - 1]
    const startsDay = !previous || !isSameDay(previous.sentAt, message.sentAt)
    const isFirstUnread = message === firstUnread
    const continuesRun = previous?.sender.id === message.sender.id && previous.status === 'visible'
    return {
      id: message.id,
      content: message,
      dayLabel: startsDay ? formatMessageDay(message.sentAt) : null,
      isFirstUnread,
      showsSenderName: !context.isDirect && (startsDay || isFirstUnread || !continuesRun),
    }
  })

  const sentIds = new Set(messages.map(({ id }) => id))
  const now = Date.now()
  const hasMessageToday = isSameDay(messages.at(-1)?.sentAt ?? 0, now)
  const pendingRows = pendingEntries
    .filter(({ id }) => !sentIds.has(id))
    .map((entry, index) => ({
      id: entry.id,
      content: entry,
      dayLabel: index === 0 && !hasMessageToday ? formatMessageDay(now) : null,
      isFirstUnread: false,
      showsSenderName: false,
    }))
  return [...sentRows, ...pendingRows]
}

function wasUnreadOnOpening(message: MessageRead, context: RowContext): boolean {
  // The channel may have been a stored copy, whose `lastSequence` is behind.
  const wasSentEarlier =
    message.sequence <= context.lastSequence || Date.parse(message.sentAt) < context.openedAt
  return (
    message.sequence > context.lastReadSequence &&
    message.sender.id !== context.memberId &&
    message.status === 'visible' &&
    wasSentEarlier
  )
}
