import { useTranslation } from 'react-i18next'

import type { EmergencyRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { ButtonRow } from '../../components/Button'
import { Card } from '../../components/Card'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { Notice } from '../../components/Notice'
import { useEmergency } from '../../hooks/emergencies/queries'
import { useMarkEmergencySeen } from '../../hooks/emergencies/useMarkEmergencySeen'
import type { ScreenProps } from '../../navigation/types'
import { useIsNarrow } from '../../theme/fontScale'
import { ActiveEmergencyList } from './ActiveEmergencyList'
import { CallEmergencyNumberButton } from './CallEmergencyNumberButton'
import { EmergencyHeader } from './EmergencyHeader'
import { EmergencyProgress } from './EmergencyProgress'
import { EmergencyTimeline, LatestUpdate } from './EmergencyTimeline'
import { describeLocation } from './presentation'
import { ProtocolButton } from './ProtocolButton'
import { RecipientList } from './RecipientList'
import { ResponseButtons } from './ResponseButtons'
import { useEmergencyActions } from './useEmergencyActions'

export function EmergencyScreen({ route }: ScreenProps<'Emergency'>) {
  const { t } = useTranslation()
  return (
    <QueryGate title={t('emergencies.header')} query={useEmergency(route.params.emergencyId)}>
      {(emergency) => <EmergencyView key={emergency.id} emergency={emergency} />}
    </QueryGate>
  )
}

/** With large text, the fixed bars hold only the type and the call button, and the rest scrolls. */
function EmergencyView({ emergency }: { emergency: EmergencyRead }) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const actions = useEmergencyActions(emergency)
  useMarkEmergencySeen(emergency)
  const isActive = emergency.status === 'active'
  const callButton = <CallEmergencyNumberButton isDrill={emergency.isDrill} />

  return (
    <ScrollScaffold
      title={t('emergencies.header')}
      appBar={<EmergencyHeader emergency={emergency} showsDetails={!isNarrow} />}
      offlineMessage={isActive ? t('emergencies.offline') : undefined}
      footer={isActive && isNarrow ? callButton : actions.buttons}
    >
      {isNarrow && (
        <AppText variant="rowTitle" className="px-1">
          {describeLocation(emergency)}
        </AppText>
      )}
      <ActiveEmergencyList excludedId={emergency.id} />
      {isActive ? (
        <>
          {emergency.isDrill && <Notice message={t('emergencies.drillNotice')} />}
          {emergency.canRespond && <ResponseButtons emergency={emergency} />}
          <EmergencyProgress emergency={emergency} />
          <LatestUpdate timeline={emergency.timeline} />
          {isNarrow ? (
            <>
              <ProtocolButton />
              {actions.buttons}
            </>
          ) : (
            <ButtonRow>
              {callButton}
              <ProtocolButton />
            </ButtonRow>
          )}
          <DispatcherCard emergency={emergency} />
          <RecipientList emergency={emergency} />
          <EmergencyTimeline timeline={emergency.timeline} />
        </>
      ) : (
        <>
          <EmergencyTimeline timeline={emergency.timeline} />
          <RecipientList emergency={emergency} />
        </>
      )}
      {actions.sheets}
    </ScrollScaffold>
  )
}

function DispatcherCard({ emergency }: { emergency: EmergencyRead }) {
  const { t } = useTranslation()
  return (
    <Card className="gap-0.5">
      <AppText variant="secondary">{t('emergencies.dispatcher')}</AppText>
      <AppText variant="rowTitle" selectable>
        {emergency.campusAddress || emergency.campusName}
      </AppText>
      <AppText variant="secondary">{t('emergencies.disclaimer')}</AppText>
    </Card>
  )
}
