import { useTranslation } from 'react-i18next'

import { QueryGate } from '../../components/layouts/QueryGate'
import { useEvent } from '../../hooks/schedule/events'
import type { ScreenProps } from '../../navigation/types'
import { ShiftForm } from './ShiftForm'
import { ShiftGate } from './ShiftGate'

export function ShiftFormScreen({ route }: ScreenProps<'ShiftForm'>) {
  const { t } = useTranslation()
  const { eventId, shiftId } = route.params
  const eventQuery = useEvent(eventId)
  return shiftId ? (
    <ShiftGate title={t('schedule.shift.edit')} eventId={eventId} shiftId={shiftId}>
      {(event, shift) => <ShiftForm event={event} shift={shift} />}
    </ShiftGate>
  ) : (
    <QueryGate title={t('schedule.shift.add')} query={eventQuery}>
      {(event) => <ShiftForm event={event} />}
    </QueryGate>
  )
}
