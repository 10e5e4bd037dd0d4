import { useTranslation } from 'react-i18next'

import type { AlertRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Badge, BadgeRow } from '../../components/Badge'
import { ListRow } from '../../components/ListRow'
import { AlertKindTile } from './AlertKindTile'

interface AlertRowProps {
  alert: AlertRead
  timeText: string
  onPress: () => void
}

export function AlertRow({ alert, timeText, onPress }: AlertRowProps) {
  const { t } = useTranslation()
  return (
    <ListRow
      leading={<AlertKindTile kind={alert.kind} />}
      title={alert.title}
      titleColor={alert.isRead ? 'secondary' : 'default'}
      subtitle={alert.body}
      // An announcement's alert is only an excerpt. Any other body is the whole message.
      subtitleLineCount={alert.kind === 'announcement' ? 2 : undefined}
      onPress={onPress}
    >
      <BadgeRow>
        {!alert.isRead && <Badge label={t('alerts.unread')} tone="info" />}
        {alert.isDrill && <Badge label={t('alerts.drill')} tone="warning" />}
        <AppText variant="caption">{timeText}</AppText>
      </BadgeRow>
    </ListRow>
  )
}
