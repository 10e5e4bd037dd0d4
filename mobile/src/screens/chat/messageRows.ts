import { endOfDay } from 'date-fns/endOfDay'
import { startOfDay } from 'date-fns/startOfDay'

import type { MessageRead } from '../../api/generated/types.gen'
import type { PendingEntry } from '../../hooks/chat/messages'
import { formatMessageDay } from './chatTime'

/** Each field is a primitive or a cached object, so an unchanged row has equal props. */
export interface MessageRowData {
  id: string
  /** A string is a day separator: as a row of its own, it changes no other row's height. */
  content: MessageRead | PendingEntry | string
  isFirstUnread?: boolean
  showsSenderName?: boolean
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
  // Otherwise the first unread message may be on an older page.
  const isUnreadStartLoaded = (messages.at(0)?.sequence ?? 1) <= context.lastReadSequence + 1
  const firstUnread =
    isUnreadStartLoaded && messages.find((message) => wasUnreadOnOpening(message, context))
  const rows: MessageRowData[] = []
  // Numeric bounds, because this loop runs over every loaded message at each new one.
  let day = getDayBounds(0)

  function separateDays(time: number, nextRowId: string): void {
    if (time < day.start || time > day.end) {
      rows.push({ id: `day:${nextRowId}`, content: formatMessageDay(time) })
      day = getDayBounds(time)
    }
  }

  for (const message of messages) {
    const sentTime = Date.parse(message.sentAt)
    // Whether the oldest loaded message starts its day is unknown until the page before it loads.
    if (rows.length === 0 && message.sequence > 1) {
      day = getDayBounds(sentTime)
    }
    separateDays(sentTime, message.id)
    rows.push({
      id: message.id,
      content: message,
      isFirstUnread: message === firstUnread,
      showsSenderName: !context.isDirect,
    })
  }

  const sentIds = new Set(messages.map(({ id }) => id))
  for (const entry of pendingEntries.filter(({ id }) => !sentIds.has(id))) {
    separateDays(Date.now(), entry.id)
    rows.push({ id: entry.id, content: entry })
  }
  return rows
}

function getDayBounds(time: number): { start: number; end: number } {
  return { start: startOfDay(time).getTime(), end: endOfDay(time).getTime() }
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
