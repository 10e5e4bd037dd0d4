import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { EmergencyType } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { Card, RowGroup } from '../../components/Card'
import { Chip } from '../../components/Chip'
import { Field } from '../../components/forms/Field'
import { InputBox } from '../../components/forms/InputBox'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { Section } from '../../components/Section'
import { ToggleRow } from '../../components/ToggleRow'
import { useCampusNames, useCampusOptions } from '../../hooks/campuses'
import { useDefaultCampusId } from '../../hooks/emergencies/useDefaultCampusId'
import type { EmergencyContent } from '../../hooks/emergencies/useRaiseEmergency'
import { useMembership } from '../../hooks/useMembership'
import { requestConfirmation } from '../../stores/confirmationStore'
import { ActiveEmergencyList } from './ActiveEmergencyList'
import { CallEmergencyNumberButton } from './CallEmergencyNumberButton'
import { EmergencyTypePicker } from './EmergencyTypePicker'
import { HoldButton } from './HoldButton'
import { describeContent } from './presentation'

const MAX_LOCATION_LENGTH = 120

/** No input can be invalid here: a validation error must never delay a call for help. */
export function RaiseEmergencyForm({ onSend }: { onSend: (content: EmergencyContent) => void }) {
  const { t } = useTranslation()
  const { isLeader } = useMembership()
  const getCampusNames = useCampusNames()
  const defaultCampusId = useDefaultCampusId()
  const campusOptions = useCampusOptions([defaultCampusId])
  const [type, setType] = useState<EmergencyType>()
  const [location, setLocation] = useState('')
  const [chosenCampusId, setChosenCampusId] = useState<string>()
  const [isDrill, setIsDrill] = useState(false)
  const campusId = chosenCampusId ?? defaultCampusId
  const content = type && campusId ? { type, campusId, isDrill, location: location.trim() } : null

  async function confirmAndSend(): Promise<void> {
    if (!content) {
      return
    }
    const summary = describeContent(content, getCampusNames([content.campusId]))
    const isConfirmed = await requestConfirmation({
      title: t('emergencies.raise.confirmTitle'),
      message: t('emergencies.raise.confirmMessage', { summary }),
      confirmLabel: t('emergencies.raise.confirm'),
      isDestructive: true,
    })
    if (isConfirmed) {
      onSend(content)
    }
  }

  const holdLabel = t(isDrill ? 'emergencies.raise.holdDrill' : 'emergencies.raise.hold')
  return (
    <ScrollScaffold
      title={t('emergencies.getHelp')}
      offlineMessage={t('emergencies.raise.offline')}
      footer={
        <View className="-mb-2">
          <HoldButton
            label={type ? holdLabel : t('emergencies.raise.chooseType')}
            gradient={isDrill ? 'hero' : 'alarm'}
            isDisabled={!content}
            onHoldComplete={() => content && onSend(content)}
            onAccessibilityActivate={confirmAndSend}
          />
          <Button
            label={t('emergencies.raise.withoutHolding')}
            variant="link"
            isCompact
            isDisabled={!content}
            onPress={confirmAndSend}
          />
        </View>
      }
    >
      <ActiveEmergencyList />
      <Section title={t('emergencies.raise.type')}>
        <EmergencyTypePicker value={type} onChange={setType} />
      </Section>
      <Card>
        <Field label={t('emergencies.raise.location')}>
          <InputBox
            aria-label={t('emergencies.raise.location')}
            placeholder={t('emergencies.raise.locationExample')}
            icon="location"
            value={location}
            // The server refuses control characters, which pasted text can hold.
            onChangeText={(text) => setLocation(text.replace(/\p{Cc}/gu, ' '))}
            maxLength={MAX_LOCATION_LENGTH}
            returnKeyType="done"
          />
          {campusOptions.length > 1 && (
            <View
              role="radiogroup"
              aria-label={t('common.campus')}
              className="-mb-1 flex-row flex-wrap gap-x-2"
            >
              {campusOptions.map(({ value, label }) => (
                <Chip
                  key={value}
                  role="radio"
                  label={label}
                  isSelected={value === campusId}
                  onPress={() => setChosenCampusId(value)}
                />
              ))}
            </View>
          )}
        </Field>
      </Card>
      <CallEmergencyNumberButton isDrill={isDrill} />
      <AppText variant="secondary" className="px-1 text-center">
        {t('emergencies.disclaimer')}
      </AppText>
      {isLeader && (
        <RowGroup>
          <ToggleRow
            title={t('emergencies.raise.drill')}
            subtitle={t('emergencies.raise.drillHint')}
            value={isDrill}
            onChange={setIsDrill}
          />
        </RowGroup>
      )}
    </ScrollScaffold>
  )
}
