import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ShiftRead } from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { useSubstitutionRequests } from '../../hooks/substitutions'
import { RequestFormSheet } from './RequestFormSheet'
import { RequestPanel } from './RequestPanel'

const GROUPS = ['own', 'available', 'others'] as const

/** A shift's open requests, and the button that makes one. Its parent sets the gap between them. */
export function ShiftSubstitution({ shift }: { shift: ShiftRead }) {
  const { t } = useTranslation()
  const { data: requests } = useSubstitutionRequests()
  const [isFormOpen, setIsFormOpen] = useState(false)
  const hasAsked = requests?.own.some(({ shiftId }) => shiftId === shift.id)
  const holdsSlot = shift.myState === 'accepted' || (shift.myState === 'assigned' && !shift.isFull)

  return (
    <>
      {GROUPS.map((group) =>
        requests?.[group]
          .filter(({ shiftId }) => shiftId === shift.id)
          .map((request) => <RequestPanel key={request.id} request={request} group={group} />),
      )}
      {shift.canDecline && holdsSlot && !hasAsked && (
        <Button
          label={t('substitutions.ask')}
          accessibilityLabel={t('substitutions.askLabel', { role: shift.roleName })}
          variant="tinted"
          icon="swap-horizontal"
          isCompact
          requiresConnection
          onPress={() => setIsFormOpen(true)}
        />
      )}
      {isFormOpen && <RequestFormSheet shift={shift} onClose={() => setIsFormOpen(false)} />}
    </>
  )
}
