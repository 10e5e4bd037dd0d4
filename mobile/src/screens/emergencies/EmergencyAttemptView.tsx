import { useTranslation } from 'react-i18next'

import { isTransientError } from '../../api/errors'
import { AppText } from '../../components/AppText'
import { Button, ButtonRow } from '../../components/Button'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { Notice } from '../../components/Notice'
import { EmptyView } from '../../components/states/EmptyView'
import { useCampusNames } from '../../hooks/campuses'
import type { EmergencyAttempt } from '../../hooks/emergencies/useRaiseEmergency'
import { useUrgentAnnouncement } from '../../hooks/emergencies/useUrgentAnnouncement'
import { useMembership } from '../../hooks/useMembership'
import { describeError } from '../../utils/toasts'
import { ActiveEmergencyList } from './ActiveEmergencyList'
import { CallEmergencyNumberButton } from './CallEmergencyNumberButton'
import { describeContent } from './presentation'

interface EmergencyAttemptViewProps {
  attempt: EmergencyAttempt
  onRetry: () => void
}

/** What the sender sees from the send until the server's confirmation. */
export function EmergencyAttemptView({ attempt, onRetry }: EmergencyAttemptViewProps) {
  const { t } = useTranslation()
  const { emergencyNumber } = useMembership().church
  const getCampusNames = useCampusNames()
  const { content, error } = attempt
  const isSending = attempt.status === 'sending'
  const title = isSending
    ? t('emergencies.raise.sending')
    : t('emergencies.raise.unconfirmed', { number: emergencyNumber })

  useUrgentAnnouncement(isSending ? null : title)

  return (
    <ScrollScaffold
      title={t('emergencies.getHelp')}
      offlineMessage={t('emergencies.raise.offline')}
      footer={
        <ButtonRow>
          <CallEmergencyNumberButton isDrill={content.isDrill} />
          <Button
            label={t(isSending ? 'emergencies.raise.sending' : 'common.retry')}
            icon="refresh"
            isBusy={isSending}
            className="grow"
            onPress={onRetry}
          />
        </ButtonRow>
      }
    >
      <EmptyView
        icon={isSending ? 'radio' : 'warning'}
        tone={isSending ? 'info' : 'danger'}
        title={title}
        message={t(`emergencies.raise.${isSending ? 'sendingMessage' : 'unconfirmedMessage'}`)}
      >
        <AppText variant="rowTitle" className="text-center">
          {describeContent(content, getCampusNames([content.campusId]))}
        </AppText>
        {error !== undefined && !isTransientError(error) && (
          <Notice tone="danger" message={describeError(error)} />
        )}
      </EmptyView>
      <ActiveEmergencyList />
    </ScrollScaffold>
  )
}
