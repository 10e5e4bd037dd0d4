import { useTranslation } from 'react-i18next'

import { QueryGate } from '../../components/layouts/QueryGate'
import { useTeammates } from '../../hooks/teammates'
import type { ScreenProps } from '../../navigation/types'
import { RotationForm } from './RotationForm'
import { ShiftGate } from './ShiftGate'

export function RotationScreen({ route }: ScreenProps<'Rotation'>) {
  const { t } = useTranslation()
  const title = t('schedule.rotation.title')
  return (
    <QueryGate title={title} query={useTeammates()}>
      {(teammates) => (
        <ShiftGate title={title} {...route.params}>
          {(event, shift) => <RotationForm event={event} shift={shift} teammates={teammates} />}
        </ShiftGate>
      )}
    </QueryGate>
  )
}
