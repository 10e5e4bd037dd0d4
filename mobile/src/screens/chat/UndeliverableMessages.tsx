import { useTranslation } from 'react-i18next'

import type { ChannelRead } from '../../api/generated/types.gen'
import { Card } from '../../components/Card'
import { Section } from '../../components/Section'
import type { PendingEntry } from '../../hooks/chat/messages'
import { PendingBubble } from './PendingBubble'
import { useMessageOverlays } from './useMessageOverlays'

interface UndeliverableMessagesProps {
  channels: ChannelRead[]
  entries: PendingEntry[]
}

/** Refused messages whose conversation cannot be opened, as after removal from a channel. */
export function UndeliverableMessages({ channels, entries }: UndeliverableMessagesProps) {
  const { t } = useTranslation()
  const { handlers, overlays } = useMessageOverlays({ canRemoveMessages: false })
  const failedEntries = entries.filter(
    ({ status, payload }) =>
      status === 'failed' && !channels.some(({ id }) => id === payload.channelId),
  )
  return (
    <>
      {failedEntries.length > 0 && (
        <Section title={t('chat.undeliverableTitle')}>
          <Card className="gap-2">
            {failedEntries.map((entry) => (
              <PendingBubble key={entry.id} entry={entry} handlers={handlers} />
            ))}
          </Card>
        </Section>
      )}
      {overlays}
    </>
  )
}
