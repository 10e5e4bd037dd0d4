import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { EmergencyRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Icon } from '../../components/Icon'
import { Notice } from '../../components/Notice'
import { useElapsedSeconds } from '../../hooks/emergencies/useElapsedSeconds'
import { useUrgentAnnouncement } from '../../hooks/emergencies/useUrgentAnnouncement'
import { useMembership } from '../../hooks/useMembership'
import { listResponders } from '../../services/emergencies/recipients'
import { useIsNarrow } from '../../theme/fontScale'

const UNSEEN_TIMEOUT_SECONDS = 15

/** Tells the sender whether help is coming, and everyone when the emergency has escalated. */
export function EmergencyProgress({ emergency }: { emergency: EmergencyRead }) {
  const { t } = useTranslation()
  const isSender = useMembership().id === emergency.raisedBy.id
  const elapsedSeconds = useElapsedSeconds(emergency.raisedAt)
  const responders = listResponders(emergency)
  const number = emergency.emergencyNumber

  if (isSender && emergency.recipients.length === 0) {
    return <RadioAdvice message={t('emergencies.progress.noRecipients', { number })} />
  }
  if (isSender && emergency.seenCount === 0 && elapsedSeconds >= UNSEEN_TIMEOUT_SECONDS) {
    return <RadioAdvice message={t('emergencies.progress.unseen', { number })} />
  }
  if (emergency.escalatedAt && responders.length === 0) {
    return <Notice tone="warning" message={t('emergencies.progress.escalated')} />
  }
  if (!isSender) {
    return null
  }
  return responders.length === 0 ? (
    <Notice icon="radio" message={t('emergencies.progress.sent')} />
  ) : (
    <Notice
      tone="success"
      icon="walk"
      message={t('emergencies.progress.responding', {
        count: responders.length,
        name: responders[0].person.name,
      })}
    />
  )
}

function RadioAdvice({ message }: { message: string }) {
  const isNarrow = useIsNarrow()
  useUrgentAnnouncement(message)

  return (
    <View role="alert" className="flex-row items-center gap-3 rounded-card bg-warning-fill p-4">
      {!isNarrow && <Icon name="warning" size={28} color="warning" />}
      <AppText variant="section" color="warning" className="flex-1">
        {message}
      </AppText>
    </View>
  )
}
