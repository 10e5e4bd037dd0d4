import { useTranslation } from 'react-i18next'

import type { AlertKind } from '../../api/generated/types.gen'
import { RowGroup } from '../../components/Card'
import { Notice } from '../../components/Notice'
import { Section } from '../../components/Section'
import { ToggleRow } from '../../components/ToggleRow'
import { useIsPushAvailable } from '../../hooks/alerts/notifications'
import { useUpdateChurch } from '../../hooks/settings/organization'
import { useMembership } from '../../hooks/useMembership'
import { requestConfirmation } from '../../stores/confirmationStore'
import { useIsOnline } from '../../stores/connectivityStore'
import { ALERT_KINDS, AlertKindTile } from '../alerts/AlertKindTile'

export function ChurchAlertsSection() {
  const { t } = useTranslation()
  const { church } = useMembership()
  const isOnline = useIsOnline()
  const isPushAvailable = useIsPushAvailable()
  const updateChurch = useUpdateChurch()
  const enabledKinds = updateChurch.pendingVariables?.body.alertKinds ?? church.alertKinds

  function confirmDisablingEmergencies(): Promise<boolean> {
    return requestConfirmation({
      title: t('settings.organization.disableEmergencyTitle'),
      message: t('settings.organization.disableEmergencyMessage'),
      confirmLabel: t('settings.turnOff'),
      cancelLabel: t('settings.keepOn'),
      isDestructive: true,
    })
  }

  async function setKindEnabled(kind: AlertKind, shouldEnable: boolean): Promise<void> {
    if (shouldEnable || kind !== 'emergency' || (await confirmDisablingEmergencies())) {
      const otherKinds = enabledKinds.filter((enabledKind) => enabledKind !== kind)
      const alertKinds = shouldEnable ? [...otherKinds, kind] : otherKinds
      await updateChurch.perform({ body: { alertKinds } })
    }
  }

  return (
    <Section title={t('settings.organization.alerts')}>
      {!isPushAvailable && (
        <Notice tone="warning" message={t('settings.organization.noPushRelay')} />
      )}
      <RowGroup>
        {ALERT_KINDS.filter((kind) => isPushAvailable || kind !== 'emergency').map((kind) => (
          <ToggleRow
            key={kind}
            leading={<AlertKindTile kind={kind} />}
            title={t(`alerts.kinds.${kind}`)}
            subtitle={t(`alerts.kindHints.${kind}`)}
            value={enabledKinds.includes(kind)}
            isDisabled={!isOnline}
            onChange={(shouldEnable) => setKindEnabled(kind, shouldEnable)}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
