import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { EmergencyRead } from '../../api/generated/types.gen'
import { Button, ButtonRow } from '../../components/Button'
import { ActionSheet } from '../../components/overlays/ActionSheet'
import { useEndEmergency } from '../../hooks/emergencies/mutations'
import { useStartDraft } from '../../hooks/incidents/useStartDraft'
import { EmergencyUpdateSheet } from './EmergencyUpdateSheet'

/**
 * Updates or ends an active emergency, and starts the report of an ended one.
 * `sheets` are separate so that they keep typed text when a font scale change moves `buttons`.
 */
export function useEmergencyActions(emergency: EmergencyRead): {
  buttons: ReactNode
  sheets: ReactNode
} {
  const { t } = useTranslation()
  const startDraft = useStartDraft()
  const endEmergency = useEndEmergency()
  const [openSheet, setOpenSheet] = useState<'update' | 'end' | null>(null)
  const { incidentDraft } = emergency

  function submitOutcome(isFalseAlarm: boolean): void {
    void endEmergency.perform({ path: { emergency_id: emergency.id }, body: { isFalseAlarm } })
  }

  if (incidentDraft) {
    const reportButton = (
      <Button
        label={t('emergencies.writeReport')}
        icon="document-text"
        onPress={() => startDraft(incidentDraft)}
      />
    )
    return { buttons: reportButton, sheets: null }
  }
  const buttons = (
    <ButtonRow>
      <Button
        label={t('emergencies.update.open')}
        variant="tinted"
        icon="chatbubble"
        isCompact
        className="grow"
        onPress={() => setOpenSheet('update')}
      />
      {emergency.canEnd && (
        <Button
          label={t('emergencies.end.open')}
          variant="tinted"
          icon="checkmark-done"
          isCompact
          isBusy={endEmergency.isPending}
          className="grow"
          onPress={() => setOpenSheet('end')}
        />
      )}
    </ButtonRow>
  )
  const sheets = (
    <>
      {' '}
      <EmergencyUpdateSheet
        emergencyId={emergency.id}
        isVisible={openSheet === 'update'}
        onClose={() => setOpenSheet(null)}
      />
      <ActionSheet
        isVisible={openSheet === 'end'}
        title={t('emergencies.end.title')}
        onClose={() => setOpenSheet(null)}
        actions={[
          {
            label: t('emergencies.end.resolve'),
            description: t('emergencies.end.resolveDescription'),
            icon: 'checkmark-circle',
            onPress: () => submitOutcome(false),
          },
          {
            label: t('emergencies.end.falseAlarm'),
            description: t('emergencies.end.falseAlarmDescription'),
            icon: 'close-circle',
            onPress: () => submitOutcome(true),
          },
        ]}
      />
    </>
  )
  return { buttons, sheets }
}
