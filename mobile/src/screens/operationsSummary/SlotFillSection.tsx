import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { SlotFillSummary } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { ProgressBar } from '../../components/ProgressBar'
import { Section } from '../../components/Section'

interface SlotFillSectionProps {
  upcoming: SlotFillSummary
  past: SlotFillSummary
}

export function SlotFillSection({ upcoming, past }: SlotFillSectionProps) {
  const { t } = useTranslation()
  return (
    <Section title={t('operationsSummary.slots.title')}>
      <Card className="gap-4">
        <SlotFillBar label={t('operationsSummary.nextWeek')} slots={upcoming} />
        <SlotFillBar label={t('operationsSummary.lastYear')} slots={past} />
      </Card>
    </Section>
  )
}

function SlotFillBar({ label, slots }: { label: string; slots: SlotFillSummary }) {
  const { t } = useTranslation()
  const { acceptedCount, slotCount } = slots
  // Rounded down, so that 100% always means that no slot is open.
  const percent = slotCount > 0 ? Math.floor((acceptedCount * 100) / slotCount) : 0
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="rowTitle">{label}</AppText>
        <AppText variant="secondary">
          {slotCount > 0
            ? t('operationsSummary.slots.filled', { acceptedCount, slotCount, percent })
            : t('operationsSummary.slots.none')}
        </AppText>
      </View>
      <ProgressBar fraction={percent / 100} accessibilityLabel={label} />
    </View>
  )
}
