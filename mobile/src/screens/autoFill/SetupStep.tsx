import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { ChoiceField } from '../../components/forms/ChoiceField'
import { FormScrollView } from '../../components/forms/FormScrollView'
import { SubmitButton } from '../../components/forms/SubmitButton'
import { Gradient } from '../../components/Gradient'
import { Icon } from '../../components/Icon'
import { ScreenFrame } from '../../components/layouts/ScreenFrame'
import { useCampusOptions } from '../../hooks/campuses'
import { useAppForm } from '../../hooks/useAppForm'
import { DateRangeFields } from '../availability/DateRangeFields'
import { formatDateRange } from '../schedule/dateText'
import { type AutoFillSetup, buildPresetRange, PERIODS, setupSchema } from './setup'

const RULES = ['qualified', 'available', 'fair'] as const

interface SetupStepProps {
  initialSetup: AutoFillSetup
  onSubmit: (setup: AutoFillSetup) => Promise<void>
}

export function SetupStep({ initialSetup, onSubmit }: SetupStepProps) {
  const { t } = useTranslation()
  const campusOptions = useCampusOptions([initialSetup.campusId])
  const form = useAppForm(setupSchema, initialSetup)
  const period = useWatch({ control: form.control, name: 'period' })
  const preset = period === 'custom' ? undefined : buildPresetRange(period)

  return (
    <ScreenFrame
      title={t('autoFill.title')}
      footer={
        <SubmitButton
          form={form}
          label={t('autoFill.setup.submit')}
          onSubmit={onSubmit}
          requiresConnection
        />
      }
    >
      <FormScrollView>
        <View className="gap-1.5 overflow-hidden rounded-card bg-primary p-4">
          <Gradient name="hero" />
          <Icon name="sparkles" size={26} color="white" />
          <AppText role="heading" variant="heroTitle" color="white">
            {t('autoFill.setup.heading')}
          </AppText>
          <AppText color="white">{t('autoFill.setup.explanation')}</AppText>
        </View>
        <Card className="gap-5">
          <ChoiceField
            control={form.control}
            name="period"
            label={t('autoFill.setup.period')}
            hint={preset && formatDateRange(preset.startsOn, preset.endsOn)}
            options={PERIODS.map((value) => ({
              value,
              label: t(`autoFill.setup.periods.${value}`),
            }))}
          />
          {!preset && <DateRangeFields form={form} />}
          {campusOptions.length > 1 && (
            <ChoiceField
              control={form.control}
              name="campusId"
              label={t('common.campus')}
              options={[{ value: null, label: t('common.allCampuses') }, ...campusOptions]}
            />
          )}
        </Card>
        <Card className="gap-2">
          <AppText role="heading" variant="rowTitle">
            {t('autoFill.setup.rulesTitle')}
          </AppText>
          {RULES.map((rule) => (
            <View key={rule} className="flex-row gap-2">
              <Icon name="checkmark-circle" size={18} color="success" />
              <AppText variant="secondary" className="flex-1">
                {t(`autoFill.setup.rules.${rule}`)}
              </AppText>
            </View>
          ))}
        </Card>
      </FormScrollView>
    </ScreenFrame>
  )
}
