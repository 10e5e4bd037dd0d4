import { useTranslation } from 'react-i18next'

import type { AlertPreferenceRead } from '../../api/generated/types.gen'
import { RowGroup } from '../../components/Card'
import { Section } from '../../components/Section'
import { QueryView } from '../../components/states/QueryView'
import { ToggleRow } from '../../components/ToggleRow'
import { useAlertPreferences, useUpdateAlertPreference } from '../../hooks/alerts/preferences'
import { requestConfirmation } from '../../stores/confirmationStore'
import { useIsOnline } from '../../stores/connectivityStore'
import { ALERT_KINDS, AlertKindTile } from '../alerts/AlertKindTile'

export function AlertPreferencesSection() {
  const { t } = useTranslation()
  return (
    <Section title={t('settings.alertKinds.title')}>
      <QueryView query={useAlertPreferences()}>
        {(preferences) => (
          <RowGroup>
            {ALERT_KINDS.flatMap((kind) =>
              preferences.filter((preference) => preference.kind === kind),
            ).map((preference) => (
              <PreferenceRow key={preference.kind} {...preference} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  )
}

function PreferenceRow({ kind, isEnabled, isEnabledByChurch }: AlertPreferenceRead) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const updatePreference = useUpdateAlertPreference(kind)

  function confirmMutingEmergencies(): Promise<boolean> {
    return requestConfirmation({
      title: t('settings.alertKinds.muteEmergencyTitle'),
      message: t('settings.alertKinds.muteEmergencyMessage'),
      confirmLabel: t('settings.turnOff'),
      cancelLabel: t('settings.keepOn'),
      isDestructive: true,
    })
  }

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    if (shouldEnable || kind !== 'emergency' || (await confirmMutingEmergencies())) {
      await updatePreference.perform({ path: { kind }, body: { isEnabled: shouldEnable } })
    }
  }

  return (
    <ToggleRow
      leading={<AlertKindTile kind={kind} />}
      title={t(`alerts.kinds.${kind}`)}
      subtitle={t(
        isEnabledByChurch ? `alerts.kindHints.${kind}` : 'settings.alertKinds.offForChurch',
      )}
      value={isEnabledByChurch && (updatePreference.pendingVariables?.body.isEnabled ?? isEnabled)}
      isDisabled={!isEnabledByChurch || !isOnline}
      onChange={setEnabled}
    />
  )
}
