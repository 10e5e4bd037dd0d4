import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { HomeRead } from '../../api/generated/types.gen'
import { RowGroup } from '../../components/Card'
import { Section } from '../../components/Section'
import { useOpenAlert } from '../../hooks/alerts/useOpenAlert'
import { formatDateTime } from '../../utils/wallTime'
import { AlertRow } from './AlertRow'

export function LatestAlertsSection({ home }: { home: HomeRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const openAlert = useOpenAlert()
  // An announcement that Home already shows is not repeated as an alert.
  const alerts = home.alerts.filter(
    ({ subjectId }) => !home.announcements.some(({ id }) => id === subjectId),
  )
  if (alerts.length === 0) {
    return null
  }
  return (
    <Section
      title={t('alerts.latest')}
      action={{
        label: t('home.seeAll'),
        accessibilityLabel: t('alerts.seeAll'),
        onPress: () => navigate('Alerts'),
      }}
    >
      <RowGroup>
        {alerts.map((alert) => (
          <AlertRow
            key={alert.id}
            alert={alert}
            timeText={formatDateTime(alert.createdAt)}
            onPress={() => openAlert(alert)}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
