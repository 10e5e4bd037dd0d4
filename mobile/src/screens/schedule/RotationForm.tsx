import { useNavigation } from '@react-navigation/native'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type {
  EventRead,
  RotationUpdate,
  ShiftRead,
  TeammateRead,
} from '../../api/generated/types.gen'
import { zRotationUpdate } from '../../api/generated/zod.gen'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { StepperField } from '../../components/forms/StepperField'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { Notice } from '../../components/Notice'
import { useDeleteRotation, useSaveRotation } from '../../hooks/schedule/rotations'
import { useRecordForm } from '../../hooks/useAppForm'
import { requestConfirmation } from '../../stores/confirmationStore'
import { showSuccessToast } from '../../utils/toasts'
import { formatDay } from '../../utils/wallTime'
import { listTurnOrder } from './rotationOrder'
import { RotationPreview } from './RotationPreview'
import { TurnOrderField } from './TurnOrderField'

interface RotationFormProps {
  event: EventRead
  shift: ShiftRead
  teammates: TeammateRead[]
}

export function RotationForm({ event, shift, teammates }: RotationFormProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const saveRotation = useSaveRotation()
  const deleteRotation = useDeleteRotation()
  const form = useRecordForm(zRotationUpdate, {
    memberIds: listTurnOrder(shift),
    peoplePerTurn: Math.min(shift.rotation?.peoplePerTurn ?? 1, shift.slotCount),
  })
  const { control } = form
  const [memberIds, peoplePerTurn] = useWatch({ control, name: ['memberIds', 'peoplePerTurn'] })
  const path = { shift_id: shift.id }
  const day = formatDay(event.startsAt)

  async function submitRotation(body: RotationUpdate): Promise<void> {
    await saveRotation.submit({ path, body })
    navigation.goBack()
    showSuccessToast(t('schedule.rotation.saved'))
  }

  async function confirmStop(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('schedule.rotation.stopTitle'),
      message: t('schedule.rotation.stopMessage', { day }),
      confirmLabel: t('schedule.rotation.stop'),
      isDestructive: true,
    })
    if (!isConfirmed) {
      return
    }
    // Unsaved edits end with the rotation, so leaving must not ask about them.
    form.reset(undefined, { keepDirtyValues: false })
    if (await deleteRotation.perform({ path })) {
      navigation.goBack()
      showSuccessToast(t('schedule.rotation.stopped'))
    }
  }

  return (
    <FormScaffold
      title={t('schedule.rotation.titleFor', { roleName: shift.roleName })}
      form={form}
      submitLabel={t('schedule.rotation.save')}
      onSubmit={submitRotation}
    >
      <Notice icon="sync" message={t('schedule.rotation.introduction', { day })} />
      <Card className="gap-5">
        <TurnOrderField
          control={control}
          name="memberIds"
          label={t('schedule.rotation.people')}
          teammates={teammates}
        />
        {shift.slotCount > 1 && (
          <StepperField
            control={control}
            name="peoplePerTurn"
            label={t('schedule.rotation.peoplePerTurn')}
            minimum={1}
            maximum={shift.slotCount}
          />
        )}
      </Card>
      {memberIds.length > 0 && (
        <RotationPreview shiftId={shift.id} rotation={{ memberIds, peoplePerTurn }} />
      )}
      {shift.rotation && (
        <Button
          label={t('schedule.rotation.stop')}
          variant="danger"
          isBusy={deleteRotation.isPending}
          requiresConnection
          onPress={confirmStop}
        />
      )}
    </FormScaffold>
  )
}
