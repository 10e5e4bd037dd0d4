import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { AnnouncementRecipientRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Badge } from '../../components/Badge'
import { RowGroup } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { ProgressBar } from '../../components/ProgressBar'
import { Section } from '../../components/Section'
import { groupRecipients, RECEIPT_STATES } from './receipts'

interface ReceiptsSectionProps {
  announcementId: string
  recipients: AnnouncementRecipientRead[]
}

export function ReceiptsSection({ announcementId, recipients }: ReceiptsSectionProps) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  if (recipients.length === 0) {
    return <Notice tone="neutral" message={t('announcements.receipts.noRecipients')} />
  }
  const groups = groupRecipients(recipients)
  const summary = t('announcements.receipts.summary', {
    readCount: groups.read.length,
    recipientCount: recipients.length,
  })

  return (
    <Section title={t('announcements.receipts.title')}>
      <RowGroup>
        <View className="gap-2.5 p-4">
          <AppText variant="rowTitle">{summary}</AppText>
          <ProgressBar
            fraction={groups.read.length / recipients.length}
            accessibilityLabel={summary}
          />
        </View>
        {RECEIPT_STATES.filter((state) => groups[state].length > 0).map((state) => (
          <ListRow
            key={state}
            title={t(`announcements.receipts.${state}`)}
            subtitle={groups[state].map(({ name }) => name).join(', ')}
            subtitleLineCount={2}
            trailing={
              <Badge
                label={String(groups[state].length)}
                tone={state === 'read' ? 'success' : 'warning'}
              />
            }
            onPress={() => navigate('AnnouncementReceipts', { announcementId, state })}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
