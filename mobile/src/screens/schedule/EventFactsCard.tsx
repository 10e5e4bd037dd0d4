import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { EventRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Badge, BadgeRow } from '../../components/Badge'
import { Card } from '../../components/Card'
import { DateTile } from '../../components/DateTile'
import { Icon, type IconName } from '../../components/Icon'
import { useIsNarrow } from '../../theme/fontScale'
import { joinDetails } from '../../utils/text'
import { formatDayHeading, formatEventTimes } from './dateText'
import { describeRepeat } from './repeatRules'

// The app bar may cut off a longer title.
const MAX_APP_BAR_TITLE_LENGTH = 28

function FactLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={18} color="link" />
      <AppText variant="secondary" className="flex-1">
        {text}
      </AppText>
    </View>
  )
}

export function EventFactsCard({ event }: { event: EventRead }) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  return (
    <Card className="gap-2">
      {event.title.length > MAX_APP_BAR_TITLE_LENGTH && (
        <AppText variant="title" className="pb-1">
          {event.title}
        </AppText>
      )}
      <View className="flex-row items-center gap-3 pb-1">
        {!isNarrow && <DateTile date={event.startsAt} />}
        <View className="flex-1 gap-0.5">
          <AppText variant="section">{formatDayHeading(event.startsAt)}</AppText>
          <AppText color="secondary">{formatEventTimes(event)}</AppText>
          {event.hasEnded && (
            <BadgeRow>
              <Badge label={t('schedule.event.ended')} />
            </BadgeRow>
          )}
        </View>
      </View>
      <FactLine
        icon="location"
        text={joinDetails(event.campusName, t(`schedule.types.${event.type}`))}
      />
      {event.repeat && <FactLine icon="repeat" text={describeRepeat(event.repeat)} />}
    </Card>
  )
}
