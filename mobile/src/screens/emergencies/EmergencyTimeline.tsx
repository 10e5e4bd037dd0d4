import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { EmergencyTimelineEntryRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { Section } from '../../components/Section'
import { useIsNarrow } from '../../theme/fontScale'
import { formatTime } from '../../utils/wallTime'

interface TimelineProps {
  timeline: EmergencyTimelineEntryRead[]
}

export function EmergencyTimeline({ timeline }: TimelineProps) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  return (
    <Section title={t('emergencies.timeline')}>
      <Card className="gap-3">
        {timeline.map(({ id, kind, author, body, createdAt }) => (
          <View key={id} accessible className={clsx(!isNarrow && 'flex-row gap-3')}>
            <AppText variant="secondary" className="min-w-[68px] shrink-0 pt-0.5">
              {formatTime(createdAt)}
            </AppText>
            <AppText className="shrink">
              {t(`emergencies.timelineEntries.${kind}`, { name: author?.name, body })}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  )
}

export function LatestUpdate({ timeline }: TimelineProps) {
  const { t } = useTranslation()
  const update = timeline.findLast(({ kind }) => kind === 'update')
  if (!update) {
    return null
  }
  return (
    <View aria-live="polite" className="gap-0.5 rounded-card bg-info-fill p-4">
      <AppText variant="secondary" color="info">
        {t('emergencies.latestUpdate', {
          name: update.author?.name,
          time: formatTime(update.createdAt),
        })}
      </AppText>
      <AppText variant="rowTitle">{update.body}</AppText>
    </View>
  )
}
