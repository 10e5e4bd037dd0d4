import { useTranslation } from 'react-i18next'

import type { IncidentShiftRead } from '../../api/generated/types.gen'
import { Card } from '../../components/Card'
import { ChoiceField } from '../../components/forms/ChoiceField'
import { DateTimeField } from '../../components/forms/DateTimeField'
import { SelectField } from '../../components/forms/SelectField'
import { TextField } from '../../components/forms/TextField'
import { useCampusOptions } from '../../hooks/campuses'
import {
  type DraftForm,
  MIN_NARRATIVE_LENGTH,
  REPORT_SCHEMA,
} from '../../hooks/incidents/useDraftForm'
import { formatDateTime, getChurchNow } from '../../utils/wallTime'
import { describeShift, listCategoryOptions, listSeverityOptions } from './labels'

interface DraftFieldCardsProps {
  control: DraftForm['control']
  shifts: IncidentShiftRead[]
  /** Offered even if it has been archived. */
  campusId: string | null
}

export function DraftFieldCards({ control, shifts, campusId }: DraftFieldCardsProps) {
  const { t } = useTranslation()
  const campusOptions = useCampusOptions([campusId])
  const shiftOptions = shifts.map((shift) => ({
    value: shift.id,
    label: describeShift(shift),
    description: formatDateTime(shift.startsAt),
  }))

  return (
    <>
      <Card className="gap-5">
        <TextField
          control={control}
          name="narrative"
          label={t('incidents.fields.narrative')}
          placeholder={t('incidents.fields.narrativeHint', { count: MIN_NARRATIVE_LENGTH })}
          characterLimit={REPORT_SCHEMA.shape.narrative.maxLength ?? undefined}
          multiline
        />
        <ChoiceField
          control={control}
          name="category"
          label={t('incidents.fields.category')}
          options={listCategoryOptions()}
        />
        <ChoiceField
          control={control}
          name="severity"
          label={t('incidents.fields.severity')}
          options={listSeverityOptions()}
        />
      </Card>
      <Card className="gap-5">
        <DateTimeField
          control={control}
          name="occurredAt"
          label={t('incidents.fields.occurredAt')}
          mode="dateTime"
          maximumDate={getChurchNow()}
        />
        <SelectField
          control={control}
          name="campusId"
          label={t('common.campus')}
          options={campusOptions}
        />
        <TextField
          control={control}
          name="location"
          label={t('incidents.fields.optional', { label: t('incidents.fields.location') })}
          placeholder={t('incidents.fields.locationPlaceholder')}
        />
        <SelectField
          control={control}
          name="shiftId"
          label={t('incidents.fields.shift')}
          options={[{ value: null, label: t('incidents.fields.noShift') }, ...shiftOptions]}
        />
      </Card>
      <Card className="gap-5">
        <TextField
          control={control}
          name="peopleInvolved"
          label={t('incidents.fields.optional', { label: t('incidents.fields.peopleInvolved') })}
          placeholder={t('incidents.fields.peopleInvolvedHint')}
          characterLimit={REPORT_SCHEMA.shape.peopleInvolved.maxLength ?? undefined}
          multiline
        />
        <TextField
          control={control}
          name="title"
          label={t('incidents.fields.optional', { label: t('incidents.fields.title') })}
          hint={t('incidents.fields.titleHint')}
        />
      </Card>
    </>
  )
}
