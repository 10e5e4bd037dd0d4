import type { AnnouncementRecipientRead } from '../../api/generated/types.gen'

export const RECEIPT_STATES = ['read', 'unread'] as const

export type ReceiptState = (typeof RECEIPT_STATES)[number]

export function groupRecipients(
  recipients: AnnouncementRecipientRead[],
): Record<ReceiptState, AnnouncementRecipientRead[]> {
  return {
    read: recipients.filter(({ readAt }) => readAt),
    unread: recipients.filter(({ readAt }) => !readAt),
  }
}
